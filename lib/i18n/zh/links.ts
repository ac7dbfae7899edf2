import type { Catalog } from '../catalog';

export const links: Catalog<'zh'>['links'] = {
  title: '链接',
  addToOpen: '添加此服务器后才能打开',
  notPublic: '{{host}} 不向访客显示此拉取请求。请添加它，并使用能读取该仓库的令牌。',
  notRead: '{{host}} 不在你的服务器列表中，也无法以访客身份读取。',
  addHost: '添加此服务器',
  broken: '此链接未指向拉取请求',
  brokenDetail: '链接可能被截断了，请向发送者索要完整链接。',
  notOpenable: '只能打开网页和邮件链接。',
  noApp: '手机上没有能打开此链接的应用。',
};
