import type { Catalog } from '../catalog';

export const push: Catalog<'fr'>['push'] = {
  title: 'Notifications',
  toggle: 'Notifications push',
  about:
    'Recevez une alerte à l’ouverture d’une pull request. Elle vient d’un relais que vous hébergez et qui ne voit jamais vos jetons.',
  channel: 'Nouvelles pull requests',
  relay: 'Votre relais',
  address: 'Adresse du relais',
  notSet: 'Non configuré',
  addressHint:
    'Collez l’adresse avec sa clé après le #. La clé reste dans le trousseau et n’est envoyée qu’à ce relais.',
  badAddress: 'Ce n’est pas une adresse comme https://relay.example#KEY.',
  needsKey: 'Il manque la clé. Ajoutez # et votre clé après l’adresse.',
  needsHttps: 'Utilisez https://. Le HTTP en clair ne fonctionne que sur un réseau privé.',
  notSaved: 'Le trousseau n’a pas enregistré la clé. Déverrouillez le téléphone et réessayez.',
  oldRelayNotTold:
    'La désinscription de l’ancien relais a échoué. Retirez-y votre clé pour arrêter ses notifications.',
  enterKey: 'Saisir la clé',
  denied: 'Les notifications sont bloquées',
  deniedDetail: 'Autorisez-les pour Pullfinch dans les réglages du téléphone.',
  openSettings: 'Ouvrir les réglages système',
  status: {
    off: 'Non inscrit',
    registering: 'Inscription…',
    registered: 'Inscrit · {{time}}',
    failed: 'Échec de l’inscription',
    unregistering: 'Désinscription…',
    stillRegistered: 'Des notifications peuvent arriver tant que le relais n’est pas prévenu',
  },
  problem: {
    noDeviceToken: 'Le téléphone n’a pas reçu de jeton push',
    noDeviceTokenDetail:
      'Vérifiez la connexion internet. L’app doit aussi avoir été compilée avec des identifiants push.',
    keyLost: 'Clé manquante',
    keyLostDetail: 'La clé du relais n’est plus dans le trousseau du téléphone.',
    badKey: 'Clé refusée',
    badKeyDetail: 'Le relais ne connaît pas cette clé. Vérifiez la partie de l’adresse après le #.',
    unreachable: 'Le relais n’a pas répondu',
    unreachableDetail: 'Vérifiez votre réseau ou VPN, et l’adresse.',
    notRelay: 'Aucun relais à cette adresse',
    notRelayDetail: 'Un autre service a répondu. Utilisez l’adresse du relais, sans /webhook.',
    refused: 'Le relais a refusé',
    refusedDetail: 'Il n’a pas donné de raison. Son log en dit peut-être plus.',
  },
};
