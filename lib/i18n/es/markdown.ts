import type { Catalog } from '../catalog';

export const markdown: Catalog<'es'>['markdown'] = {
  details: 'Detalles',
  showMore: 'Ver más',
  task: 'Tarea',
  suggestion: 'Cambio sugerido',
  suggestionDeletes: 'Cambio sugerido: eliminar estas líneas',
  image: 'Imagen',
  loadImage: 'Cargar desde {{server}}',
  loadImageLabel: '{{name}}: cargar desde {{server}}',
  imageFailed: 'No se pudo cargar. Abrir en el navegador',
  imageFailedLabel: '{{name}}: no se pudo cargar. Abrir en el navegador',
  limit: {
    size: 'Se muestra como texto plano: supera los {{kilobytes}} KB.',
    depth: 'Se muestra como texto plano: tiene más de {{levels}} niveles de anidación.',
  },
  alert: {
    note: 'Nota',
    tip: 'Consejo',
    important: 'Importante',
    warning: 'Advertencia',
    caution: 'Precaución',
  },
};
