import type { Catalog } from '../catalog';

export const browse: Catalog<'es'>['browse'] = {
  title: 'Explorar',
  host: 'Servidor',
  otherHost: 'Otro',
  address: 'Dirección del servidor',
  repo: 'Repositorio',
  repoHint: 'owner/repo o un enlace',
  show: 'Ver pull requests',
  repoInvalid: 'Escribe un repositorio como owner/repo o pega su enlace.',
  noServer: 'Ningún servidor de GitHub, Gitea o Forgejo respondió en esa dirección.',
  intro: 'Lee cualquier repositorio público',
  introDetail: 'No hace falta token. Si pegas el enlace de un pull request, se abre al instante.',
  recent: 'Recientes',
  listing: 'Pull requests abiertos · solo lectura',
  follow: 'Seguir',
  followHint: 'Muestra este repositorio en la lista Abiertos de la Bandeja.',
  none: 'No hay pull requests abiertos',
  noneDetail: 'Pega un enlace para leer uno cerrado o fusionado.',
};
