import type { Catalog } from '../catalog';

export const settings: Catalog<'de'>['settings'] = {
  title: 'Einstellungen',
  hosts: 'Hosts',
  readOnly: 'Nur lesen',
  appearance: 'Darstellung',
  theme: 'Design',
  themes: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: 'Sprache',
  data: 'Deine Daten',
  dataDetail: 'Pullfinch hat kein Konto und sammelt nichts. Alles Gespeicherte liegt auf diesem Gerät.',
  deleteAll: 'Alle Daten löschen',
  deleteAllTitle: 'Alle Daten löschen?',
  deleteAllDetail:
    'Alle Hosts, Tokens, Einstellungen, gespeicherten Pull Requests und ungesendeten Entwürfe werden von diesem Gerät entfernt. Auf deinen Servern ändert sich nichts.',
};
