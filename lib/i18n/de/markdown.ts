import type { Catalog } from '../catalog';

export const markdown: Catalog<'de'>['markdown'] = {
  details: 'Details',
  showMore: 'Mehr anzeigen',
  task: 'Aufgabe',
  suggestion: 'Vorschlag',
  suggestionDeletes: 'Vorschlag: diese Zeilen löschen',
  image: 'Bild',
  loadImage: 'Von {{server}} laden',
  loadImageLabel: '{{name}}: von {{server}} laden',
  imageFailed: 'Nicht geladen. Im Browser öffnen',
  imageFailedLabel: '{{name}}: nicht geladen. Im Browser öffnen',
  limit: {
    size: 'Als reiner Text angezeigt: größer als {{kilobytes}} KB.',
    depth: 'Als reiner Text angezeigt: über {{levels}} Ebenen tief verschachtelt.',
  },
  alert: {
    note: 'Hinweis',
    tip: 'Tipp',
    important: 'Wichtig',
    warning: 'Warnung',
    caution: 'Vorsicht',
  },
};
