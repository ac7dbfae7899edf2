import type { Catalog } from '../catalog';

export const checks: Catalog<'zh'>['checks'] = {
  failed_other: '{{count}} 项检查失败',
  running_other: '{{count}} 项检查正在运行',
  passed: '所有检查均已通过',
  tally: {
    running: '{{amount}} 项运行中',
    passed: '{{amount}} 项通过',
    skipped: '{{amount}} 项跳过',
  },
  state: {
    queued: '排队中',
    in_progress: '运行中',
    success: '已通过',
    failure: '失败',
    cancelled: '已取消',
    skipped: '已跳过',
  },
  duration: {
    seconds: '{{seconds}}秒',
    minutes: '{{minutes}}分{{seconds}}秒',
    hours: '{{hours}}小时{{minutes}}分',
  },
  failedIn: '失败于“{{step}}”',
  none: '没有检查',
  noneDetail: '此提交还没有任何检查结果。',
  refresh: '刷新',
  othersHidden: '其他应用的检查未显示',
  othersHiddenDetail: '细粒度令牌只能读取 GitHub Actions，经典令牌可显示全部检查。',
  openLog: '打开日志',
  readingLog: '正在查找原因…',
  moreAnnotations_other: '显示其余 {{count}} 条注解',
  level: {
    failure: '错误',
    warning: '警告',
    notice: '提示',
  },
  rerun: '重新运行失败的作业',
  rerunStarted: '失败的作业将重新运行。',
};
