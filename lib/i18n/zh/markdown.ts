import type { Catalog } from '../catalog';

export const markdown: Catalog<'zh'>['markdown'] = {
  details: '详情',
  showMore: '显示更多',
  task: '任务',
  suggestion: '修改建议',
  suggestionDeletes: '修改建议：删除这些行',
  image: '图片',
  loadImage: '从 {{server}} 加载',
  loadImageLabel: '{{name}}：从 {{server}} 加载',
  imageFailed: '加载失败。在浏览器中打开',
  imageFailedLabel: '{{name}} 加载失败。在浏览器中打开',
  limit: {
    size: '以纯文本显示：内容超过 {{kilobytes}} KB。',
    depth: '以纯文本显示：嵌套超过 {{levels}} 层。',
  },
  alert: {
    note: '备注',
    tip: '提示',
    important: '重要',
    warning: '警告',
    caution: '注意',
  },
};
