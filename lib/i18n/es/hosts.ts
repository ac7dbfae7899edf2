import type { Catalog } from '../catalog';

export const hosts: Catalog<'es'>['hosts'] = {
  add: 'Añadir servidor',
  kind: 'Tipo de servidor',
  kinds: {
    github: 'GitHub',
    gitea: 'Gitea · Forgejo · Codeberg',
  },
  baseUrl: 'URL base',
  addressMissing: 'Escribe la dirección del servidor.',
  addressInvalid: 'No es una dirección web. Prueba con una como git.example.org.',
  token: 'Token de acceso (opcional)',
  tokenHint:
    'Se guarda en el llavero y solo se envía a este servidor. Sin token, es de solo lectura. Permisos necesarios: {{scopes}}.',
  tokenKept: 'Guardado en el llavero',
  tokenInvalid: 'Un token no lleva espacios ni tildes. Cópialo de nuevo.',
  tokenAgain: 'La dirección cambió. Vuelve a introducir el token o quítalo.',
  createToken: 'Crear uno',
  removeToken: 'Quitar token',
  displayName: 'Nombre visible',
  displayNameHint: 'Aparece en cada pull request',
  defaultMethod: 'Método de fusión predeterminado',
  signedIn: 'Sesión iniciada como {{login}}',
  reachedReadOnly: 'Conectado, solo lectura',
  noApi: 'No hay una API en esta dirección',
  noApiDetail: 'Revisa la dirección, su subruta y el tipo de servidor elegido arriba.',
  plainHttp: '¿Enviar el token sin cifrar?',
  plainHttpDetail:
    '{{address}} usa HTTP sin cifrar y no parece una red privada. Cualquiera en el camino puede leer el token.',
  plainHttpConfirm: 'Enviar sin cifrar',
  delete: 'Eliminar',
  deleteTitle: '¿Eliminar {{host}}?',
  deleteDetail:
    'Su token, sus pull requests en caché y los borradores sin enviar se borran de este teléfono.',
  discard: 'Descartar',
  discardTitle: '¿Descartar los cambios?',
  discardDetail: 'Lo que escribiste para este servidor no se ha guardado.',
};
