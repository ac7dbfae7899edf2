import type { Catalog } from '../catalog';

export const browse: Catalog<'de'>['browse'] = {
  title: 'Stöbern',
  host: 'Host',
  otherHost: 'Anderer',
  address: 'Serveradresse',
  repo: 'Repository',
  repoHint: 'owner/repo oder ein Link',
  show: 'Pull Requests anzeigen',
  repoInvalid: 'Gib ein Repository als owner/repo ein oder füge einen Link dazu ein.',
  noServer: 'Unter dieser Adresse antwortet kein GitHub-, Gitea- oder Forgejo-Server.',
  intro: 'Öffentliche Repositorys lesen',
  introDetail: 'Ganz ohne Token. Ein eingefügter Link zu einem Pull Request öffnet sich sofort.',
  recent: 'Zuletzt geöffnet',
  listing: 'Offene Pull Requests · nur lesen',
  follow: 'Folgen',
  followHint: 'Zeigt dieses Repository in der Inbox unter „Offen“.',
  none: 'Keine offenen Pull Requests',
  noneDetail: 'Geschlossene oder gemergte öffnest du über ihren Link.',
};
