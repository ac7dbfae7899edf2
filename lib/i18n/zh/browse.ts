import type { Catalog } from '../catalog';

export const browse: Catalog<'zh'>['browse'] = {
  title: '浏览',
  host: '服务器',
  otherHost: '其他',
  address: '服务器地址',
  repo: '仓库',
  repoHint: 'owner/repo，或粘贴链接',
  show: '查看拉取请求',
  repoInvalid: '请按 owner/repo 格式输入仓库，或粘贴它的链接。',
  noServer: '该地址没有 GitHub、Gitea 或 Forgejo 服务器响应。',
  intro: '查看任意公开仓库',
  introDetail: '无需令牌。粘贴拉取请求链接即可直接打开。',
  recent: '最近浏览',
  listing: '开启的拉取请求 · 只读',
  follow: '关注',
  followHint: '在收件箱的“开启中”列表里显示此仓库。',
  none: '没有开启的拉取请求',
  noneDetail: '粘贴链接可查看已关闭或已合并的拉取请求。',
};
