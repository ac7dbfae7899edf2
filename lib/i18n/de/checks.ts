import type { Catalog } from '../catalog';

export const checks: Catalog<'de'>['checks'] = {
  failed_one: '{{count}} Check fehlgeschlagen',
  failed_other: '{{count}} Checks fehlgeschlagen',
  running_one: '{{count}} Check läuft',
  running_other: '{{count}} Checks laufen',
  passed: 'Alle Checks bestanden',
  tally: {
    running: '{{amount}} aktiv',
    passed: '{{amount}} bestanden',
    skipped: '{{amount}} übersprungen',
  },
  state: {
    queued: 'Wartet',
    in_progress: 'Läuft',
    success: 'Bestanden',
    failure: 'Fehlgeschlagen',
    cancelled: 'Abgebrochen',
    skipped: 'Übersprungen',
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min {{seconds}} s',
    hours: '{{hours}} h {{minutes}} min',
  },
  failedIn: 'Fehler in „{{step}}“',
  none: 'Keine Checks',
  noneDetail: 'Zu diesem Commit wurde noch nichts gemeldet.',
  refresh: 'Aktualisieren',
  othersHidden: 'Checks anderer Apps fehlen',
  othersHiddenDetail: 'Ein Fine-grained-Token liest nur GitHub Actions. Ein klassisches Token zeigt alle.',
  openLog: 'Log öffnen',
  readingLog: 'Ursache wird gesucht…',
  moreAnnotations_one: '{{count}} weitere Anmerkung anzeigen',
  moreAnnotations_other: '{{count}} weitere Anmerkungen anzeigen',
  level: {
    failure: 'Fehler',
    warning: 'Warnung',
    notice: 'Hinweis',
  },
  rerun: 'Fehlgeschlagene Jobs neu starten',
  rerunStarted: 'Die fehlgeschlagenen Jobs laufen erneut.',
};
