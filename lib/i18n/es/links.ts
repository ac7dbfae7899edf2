import type { Catalog } from '../catalog';

export const links: Catalog<'es'>['links'] = {
  title: 'Enlace',
  addToOpen: 'Añade este servidor para abrirlo',
  notPublic:
    '{{host}} no muestra este pull request a los visitantes. Añádelo con un token que pueda leer el repositorio.',
  notRead: '{{host}} no es uno de tus servidores y no se pudo leer como visitante.',
  addHost: 'Añadir este servidor',
  broken: 'Este enlace no lleva a ningún pull request',
  brokenDetail: 'Puede que esté cortado. Pide el enlace completo a quien te lo envió.',
  notOpenable: 'Solo se pueden abrir enlaces web y de correo.',
  noApp: 'Ninguna app de este teléfono abre este enlace.',
};
