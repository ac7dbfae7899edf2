import type { Catalog } from '../catalog';

export const hosts: Catalog<'fr'>['hosts'] = {
  add: 'Ajouter un hôte',
  kind: 'Type de serveur',
  kinds: {
    github: 'GitHub',
    gitea: 'Gitea · Forgejo · Codeberg',
  },
  baseUrl: 'URL de base',
  addressMissing: 'Saisissez l’adresse du serveur.',
  addressInvalid: 'Ce n’est pas une adresse web. Exemple : git.example.org.',
  token: 'Jeton d’accès (facultatif)',
  tokenHint:
    'Gardé dans le trousseau et envoyé à ce seul serveur. Sans jeton, cet hôte est en lecture seule. Droits requis : {{scopes}}.',
  tokenKept: 'Enregistré dans le trousseau',
  tokenInvalid: 'Un jeton n’a ni espaces ni accents. Copiez-le à nouveau.',
  tokenAgain: 'L’adresse a changé. Saisissez à nouveau le jeton, ou retirez-le.',
  createToken: 'En créer un',
  removeToken: 'Retirer le jeton',
  displayName: 'Nom affiché',
  displayNameHint: 'Affiché sur chaque pull request',
  defaultMethod: 'Méthode de fusion par défaut',
  signedIn: 'Connecté en tant que {{login}}',
  reachedReadOnly: 'Connecté, en lecture seule',
  noApi: 'Aucune API à cette adresse',
  noApiDetail: 'Vérifiez l’adresse, son sous-chemin et le type de serveur choisi plus haut.',
  plainHttp: 'Envoyer le jeton en clair ?',
  plainHttpDetail:
    '{{address}} utilise HTTP en clair et ne semble pas être sur un réseau privé. Tout intermédiaire peut lire le jeton.',
  plainHttpConfirm: 'Envoyer en clair',
  delete: 'Supprimer',
  deleteTitle: 'Supprimer {{host}} ?',
  deleteDetail:
    'Son jeton, ses pull requests en cache et les brouillons non envoyés sont effacés de ce téléphone.',
  discard: 'Abandonner',
  discardTitle: 'Abandonner vos modifications ?',
  discardDetail: 'Ce que vous avez saisi pour cet hôte n’est pas enregistré.',
};
