export const markdown = {
  details: 'Details',
  showMore: 'Show more',
  task: 'Task',
  suggestion: 'Suggested change',
  suggestionDeletes: 'Suggested change: delete these lines',
  image: 'Image',
  loadImage: 'Load from {{server}}',
  loadImageLabel: '{{name}}: load from {{server}}',
  imageFailed: 'Could not be loaded. Open in browser',
  imageFailedLabel: '{{name}} could not be loaded. Open in browser',
  limit: {
    size: 'Shown as plain text: it is over {{kilobytes}} KB.',
    depth: 'Shown as plain text: it is nested over {{levels}} levels deep.',
  },
  alert: {
    note: 'Note',
    tip: 'Tip',
    important: 'Important',
    warning: 'Warning',
    caution: 'Caution',
  },
};
