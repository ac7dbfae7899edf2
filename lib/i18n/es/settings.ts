import type { Catalog } from '../catalog';

export const settings: Catalog<'es'>['settings'] = {
  title: 'Ajustes',
  hosts: 'Servidores',
  readOnly: 'Solo lectura',
  appearance: 'Apariencia',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: 'Idioma',
  data: 'Tus datos',
  dataDetail: 'Pullfinch no usa cuentas ni recopila nada. Todo lo que guarda está en este teléfono.',
  deleteAll: 'Borrar todos los datos',
  deleteAllTitle: '¿Borrar todos los datos?',
  deleteAllDetail:
    'Se borran de este teléfono todos los servidores, tokens, ajustes, pull requests en caché y borradores sin enviar. En tus servidores no cambia nada.',
};
