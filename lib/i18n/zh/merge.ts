import type { Catalog } from '../catalog';

export const merge: Catalog<'zh'>['merge'] = {
  action: '合并',
  title: '将 #{{number}} 合并到 {{base}}',
  method: '合并方式',
  methods: {
    merge: '合并',
    squash: '压缩',
    rebase: '变基',
  },
  methodForbidden: '此仓库不允许这种合并方式',
  effects: {
    merge: '通过一个合并提交将分支并入 {{base}}。',
    squash: '所有提交将压缩为 {{base}} 上的一个提交。',
    rebase: '提交将逐个应用到 {{base}}，并保留各自的提交信息。',
  },
  squashCount_other: '{{count}} 个提交将作为一个提交并入 {{base}}。',
  message: '提交信息（可选）',
  messageHint: '第一行是提交的标题',
  deleteBranch: '合并后删除 {{branch}}',
  branchKept: '已合并，但未能删除 {{branch}}',
  confirm: '确认',
  updateBranch: '更新分支',
  approvedBy: '{{names}} 已批准',
  changesRequestedBy: '{{names}} 请求修改',
  noVerdict: '尚未获得批准',
  checks: {
    success_other: '{{count}} 项检查通过',
    failure_other: '{{count}} 项检查失败',
    pending_other: '{{count}} 项检查运行中',
  },
  blockers: {
    notOpen: '已不再开启',
    draft: '草稿无法合并',
    conflict: '与目标分支有冲突',
    noPermission: '你无权合并到此分支',
    behind: '落后于目标分支',
    protected: '被分支规则阻止',
    approvals_other: '还需要 {{count}} 个批准',
    checks_other: '必需的检查未通过：{{names}}',
  },
};
