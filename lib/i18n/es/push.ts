import type { Catalog } from '../catalog';

export const push: Catalog<'es'>['push'] = {
  title: 'Notificaciones',
  toggle: 'Notificaciones push',
  about:
    'Entérate cuando se abra un pull request. Los avisos llegan de un relay que alojas tú y que nunca ve tus tokens.',
  channel: 'Pull requests nuevos',
  relay: 'Tu relay',
  address: 'Dirección del relay',
  notSet: 'Sin configurar',
  addressHint:
    'Pega la dirección con su clave después del #. La clave se guarda en el llavero y solo se envía a este relay.',
  badAddress: 'No es una dirección como https://relay.example#KEY.',
  needsKey: 'Falta la clave. Añade # y tu clave después de la dirección.',
  needsHttps: 'Usa https://. HTTP sin cifrar solo funciona en una red privada.',
  notSaved: 'El llavero no guardó la clave. Desbloquea el teléfono y vuelve a intentarlo.',
  oldRelayNotTold:
    'No se pudo dar de baja en el relay anterior. Quita allí tu clave para que deje de enviar avisos.',
  enterKey: 'Introducir clave',
  denied: 'Las notificaciones están bloqueadas',
  deniedDetail: 'Permítelas para Pullfinch en los ajustes del teléfono.',
  openSettings: 'Abrir ajustes del sistema',
  status: {
    off: 'Sin registrar',
    registering: 'Registrando…',
    registered: 'Registrado · {{time}}',
    failed: 'El registro falló',
    unregistering: 'Dando de baja…',
    stillRegistered: 'Pueden llegar avisos hasta que el relay reciba la baja',
  },
  problem: {
    noDeviceToken: 'El teléfono no obtuvo un token de push',
    noDeviceTokenDetail:
      'Revisa la conexión a internet. Además, la app debe haberse compilado con credenciales de push.',
    keyLost: 'Falta la clave',
    keyLostDetail: 'La clave del relay ya no está en el llavero del teléfono.',
    badKey: 'Clave rechazada',
    badKeyDetail: 'El relay no reconoce esta clave. Revisa la parte de la dirección que sigue al #.',
    unreachable: 'El relay no respondió',
    unreachableDetail: 'Revisa tu red o VPN y la dirección.',
    notRelay: 'No hay un relay en esta dirección',
    notRelayDetail: 'Respondió otro servicio. Usa la dirección del propio relay, sin /webhook.',
    refused: 'El relay lo rechazó',
    refusedDetail: 'No dio ningún motivo. Puede que su log diga más.',
  },
};
