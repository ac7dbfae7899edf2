import type { Catalog } from '../catalog';

export const settings: Catalog<'zh'>['settings'] = {
  title: '设置',
  hosts: '服务器',
  readOnly: '只读',
  appearance: '外观',
  theme: '主题',
  themes: {
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  language: '语言',
  data: '你的数据',
  dataDetail: 'Pullfinch 没有账号，也不收集任何信息。所有数据都只保存在这部手机上。',
  deleteAll: '删除所有数据',
  deleteAllTitle: '删除所有数据？',
  deleteAllDetail:
    '所有服务器配置、令牌、设置、缓存的拉取请求和未发送的草稿都将从手机中移除。服务器上的内容不受影响。',
};
