import type { Catalog } from '../catalog';

export const links: Catalog<'fr'>['links'] = {
  title: 'Lien',
  addToOpen: 'Ajoutez cet hôte pour l’ouvrir',
  notPublic:
    '{{host}} ne montre pas cette pull request aux visiteurs. Ajoutez-le avec un jeton qui peut lire le dépôt.',
  notRead: '{{host}} ne fait pas partie de vos hôtes et n’a pas pu être lu en visiteur.',
  addHost: 'Ajouter cet hôte',
  broken: 'Ce lien ne désigne aucune pull request',
  brokenDetail: 'Il a peut-être été tronqué. Demandez le lien complet à l’expéditeur.',
  notOpenable: 'Seuls les liens web et e-mail peuvent être ouverts.',
  noApp: 'Aucune app de ce téléphone n’ouvre ce lien.',
};
