import type { Catalog } from '../catalog';

export const links: Catalog<'de'>['links'] = {
  title: 'Link',
  addToOpen: 'Zum Öffnen diesen Host hinzufügen',
  notPublic:
    '{{host}} zeigt diesen Pull Request nur nach Anmeldung. Füge den Host mit einem Token hinzu, das das Repository lesen darf.',
  notRead: '{{host}} gehört nicht zu deinen Hosts und ließ sich ohne Anmeldung nicht lesen.',
  addHost: 'Host hinzufügen',
  broken: 'Dieser Link führt zu keinem Pull Request',
  brokenDetail: 'Vielleicht wurde er abgeschnitten. Lass dir den ganzen Link schicken.',
  notOpenable: 'Nur Web- und E-Mail-Links lassen sich öffnen.',
  noApp: 'Keine App auf diesem Gerät öffnet diesen Link.',
};
