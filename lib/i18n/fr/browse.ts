import type { Catalog } from '../catalog';

export const browse: Catalog<'fr'>['browse'] = {
  title: 'Explorer',
  host: 'Hôte',
  otherHost: 'Autre',
  address: 'Adresse du serveur',
  repo: 'Dépôt',
  repoHint: 'owner/repo ou un lien',
  show: 'Voir les pull requests',
  repoInvalid: 'Saisissez un dépôt sous la forme owner/repo, ou collez son lien.',
  noServer: 'Aucun serveur GitHub, Gitea ou Forgejo n’a répondu à cette adresse.',
  intro: 'Lisez n’importe quel dépôt public',
  introDetail: 'Aucun jeton requis. Un lien de pull request collé s’ouvre aussitôt.',
  recent: 'Récents',
  listing: 'Pull requests ouvertes · lecture seule',
  follow: 'Suivre',
  followHint: 'Affiche ce dépôt dans la liste Ouvertes de la boîte de réception.',
  none: 'Aucune pull request ouverte',
  noneDetail: 'Collez un lien pour en lire une fermée ou fusionnée.',
};
