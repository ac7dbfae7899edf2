import type { Catalog } from '../catalog';

export const markdown: Catalog<'fr'>['markdown'] = {
  details: 'Détails',
  showMore: 'Afficher plus',
  task: 'Tâche',
  suggestion: 'Modification suggérée',
  suggestionDeletes: 'Modification suggérée : supprimer ces lignes',
  image: 'Image',
  loadImage: 'Charger depuis {{server}}',
  loadImageLabel: '{{name}} : charger depuis {{server}}',
  imageFailed: 'Chargement impossible. Ouvrir dans le navigateur',
  imageFailedLabel: '{{name}} : chargement impossible. Ouvrir dans le navigateur',
  limit: {
    size: 'Affiché en texte brut : dépasse {{kilobytes}} Ko.',
    depth: 'Affiché en texte brut : plus de {{levels}} niveaux d’imbrication.',
  },
  alert: {
    note: 'Remarque',
    tip: 'Astuce',
    important: 'Important',
    warning: 'Avertissement',
    caution: 'Attention',
  },
};
