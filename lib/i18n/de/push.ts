import type { Catalog } from '../catalog';

export const push: Catalog<'de'>['push'] = {
  title: 'Mitteilungen',
  toggle: 'Push-Mitteilungen',
  about:
    'Erfahre, wenn ein Pull Request eröffnet wird. Die Mitteilungen kommen von deinem eigenen Relay, das deine Tokens nie sieht.',
  channel: 'Neue Pull Requests',
  relay: 'Dein Relay',
  address: 'Relay-Adresse',
  notSet: 'Nicht eingerichtet',
  addressHint:
    'Füge die Adresse mit dem Schlüssel nach dem # ein. Er bleibt im Schlüsselbund und geht nur an dieses Relay.',
  badAddress: 'Das ist keine Adresse wie https://relay.example#KEY.',
  needsKey: 'Der Schlüssel fehlt. Hänge # und deinen Schlüssel an die Adresse an.',
  needsHttps: 'Nutze https://. Einfaches HTTP geht nur in einem privaten Netz.',
  notSaved: 'Der Schlüssel wurde nicht gespeichert. Entsperre das Gerät und versuche es erneut.',
  oldRelayNotTold:
    'Die Abmeldung beim bisherigen Relay ist fehlgeschlagen. Entferne dort deinen Schlüssel, um seine Mitteilungen zu beenden.',
  enterKey: 'Schlüssel eingeben',
  denied: 'Mitteilungen sind blockiert',
  deniedDetail: 'Erlaube sie für Pullfinch in den Einstellungen des Geräts.',
  openSettings: 'Einstellungen öffnen',
  status: {
    off: 'Nicht registriert',
    registering: 'Wird registriert…',
    registered: 'Registriert · {{time}}',
    failed: 'Registrierung fehlgeschlagen',
    unregistering: 'Wird abgemeldet…',
    stillRegistered: 'Bis zur Abmeldung beim Relay können noch Mitteilungen kommen',
  },
  problem: {
    noDeviceToken: 'Das Gerät hat kein Push-Token erhalten',
    noDeviceTokenDetail:
      'Prüfe die Verbindung zum Internet. Außerdem muss die App mit Push-Zugangsdaten gebaut sein.',
    keyLost: 'Schlüssel fehlt',
    keyLostDetail: 'Der Schlüssel des Relays ist nicht mehr im Schlüsselbund dieses Geräts.',
    badKey: 'Schlüssel abgelehnt',
    badKeyDetail: 'Das Relay kennt diesen Schlüssel nicht. Prüfe den Teil der Adresse nach dem #.',
    unreachable: 'Das Relay antwortet nicht',
    unreachableDetail: 'Prüfe Netzwerk oder VPN und die Adresse.',
    notRelay: 'Kein Relay unter dieser Adresse',
    notRelayDetail: 'Etwas anderes hat geantwortet. Nutze die Adresse des Relays selbst, ohne /webhook.',
    refused: 'Vom Relay abgelehnt',
    refusedDetail: 'Es nennt keinen Grund. Vielleicht steht mehr in seinem Log.',
  },
};
