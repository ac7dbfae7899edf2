import type { Catalog } from '../catalog';

export const hosts: Catalog<'de'>['hosts'] = {
  add: 'Host hinzufügen',
  kind: 'Art des Servers',
  kinds: {
    github: 'GitHub',
    gitea: 'Gitea · Forgejo · Codeberg',
  },
  baseUrl: 'Basis-URL',
  addressMissing: 'Gib die Adresse des Servers ein.',
  addressInvalid: 'Das ist keine Webadresse. Beispiel: git.example.org.',
  token: 'Token (optional)',
  tokenHint:
    'Bleibt im Schlüsselbund und geht nur an diesen Server. Ohne Token kannst du hier nur lesen. Nötige Scopes: {{scopes}}.',
  tokenKept: 'Im Schlüsselbund',
  tokenInvalid: 'Ein Token enthält weder Leerzeichen noch Umlaute. Kopiere es erneut.',
  tokenAgain: 'Die Adresse hat sich geändert. Gib das Token erneut ein oder entferne es.',
  createToken: 'Erstellen',
  removeToken: 'Token entfernen',
  displayName: 'Anzeigename',
  displayNameHint: 'Steht an jedem Pull Request',
  defaultMethod: 'Bevorzugte Merge-Methode',
  signedIn: 'Angemeldet als {{login}}',
  reachedReadOnly: 'Verbunden, nur lesen',
  noApi: 'Keine API unter dieser Adresse',
  noApiDetail: 'Prüfe die Adresse, ihren Unterpfad und die oben gewählte Art des Servers.',
  plainHttp: 'Token im Klartext senden?',
  plainHttpDetail:
    '{{address}} nutzt einfaches HTTP und liegt wohl nicht in einem privaten Netz. Jeder auf dem Weg kann das Token mitlesen.',
  plainHttpConfirm: 'Im Klartext senden',
  delete: 'Löschen',
  deleteTitle: '{{host}} löschen?',
  deleteDetail:
    'Token, gespeicherte Pull Requests und ungesendete Entwürfe dieses Hosts werden vom Gerät entfernt.',
  discard: 'Verwerfen',
  discardTitle: 'Änderungen verwerfen?',
  discardDetail: 'Deine Eingaben zu diesem Host sind nicht gespeichert.',
};
