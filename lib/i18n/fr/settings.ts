import type { Catalog } from '../catalog';

export const settings: Catalog<'fr'>['settings'] = {
  title: 'Réglages',
  hosts: 'Hôtes',
  readOnly: 'Lecture seule',
  appearance: 'Apparence',
  theme: 'Thème',
  themes: {
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  language: 'Langue',
  data: 'Vos données',
  dataDetail: 'Pullfinch n’a pas de compte et ne collecte rien. Tout ce qu’il garde est sur ce téléphone.',
  deleteAll: 'Effacer toutes les données',
  deleteAllTitle: 'Effacer toutes les données ?',
  deleteAllDetail:
    'Tous les hôtes, jetons, réglages, pull requests en cache et brouillons non envoyés sont effacés de ce téléphone. Rien ne change sur vos serveurs.',
};
