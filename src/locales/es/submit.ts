export const submit = {
  title: 'Tu pizza',
  photos: {
    label: 'Fotos',
    count: '{{photoCount, number}} de {{maxCount, number}}',
    camera: 'Cámara',
    library: 'Galería',
    cover: 'Portada',
    coverLabel: 'Foto {{position, number}}, la portada',
    makeCover: 'Usar la foto {{position, number}} como portada',
    coverHint: 'Toca una foto para usarla como portada.',
    firstHint: 'Con luz natural y desde arriba, la pizza luce más.',
    required: 'Añade al menos una foto.',
    preparing: 'Preparando la foto {{position, number}}',
    failed: 'No se ha podido añadir la foto {{position, number}}',
    failedHint_one: 'No hemos podido añadir la foto marcada. Quítala y prueba con otra.',
    failedHint_other: 'No hemos podido añadir las fotos marcadas. Quítalas y prueba con otras.',
    remove: 'Quitar la foto {{position, number}}',
    removeTitle: '¿Quitar esta foto?',
    removeBody: 'Si la hiciste en Fornada, esta es la única copia.',
    removeConfirm: 'Quitar foto',
  },
  fields: {
    ingredientsPlaceholder: 'Harina, tomate, queso, albahaca…',
    ingredientsRequired: 'Cuéntanos qué lleva tu pizza.',
    ovenRequired: 'Elige el horno que has usado.',
    descriptionPlaceholder: 'La masa, el horneado, su historia…',
    tooLong_one: 'Sobra {{count, number}} carácter.',
    tooLong_other: 'Sobran {{count, number}} caracteres.',
    incomplete: 'Ya casi está. Revisa lo marcado arriba.',
  },
  draft: {
    saved: 'Borrador guardado',
    saveFailed:
      'No hemos podido guardar el borrador en este teléfono. Libera espacio antes de salir.',
    discard: 'Descartar borrador',
    discardTitle: '¿Descartar este borrador?',
    discardBody: 'Sus fotos y su texto se quitarán de Fornada en este teléfono.',
    keep: 'Conservar borrador',
    earlierWeek:
      'La semana ha terminado, pero tu borrador sigue a salvo. ¿Lo presentas a «{{title}}»?',
    useForWeek: 'Usarlo en la semana {{weekNumber}}',
  },
  upload: {
    retry: 'Reintentar',
    photo: 'Subiendo la foto {{position, number}} de {{photoCount, number}}',
    posting: 'Entrando en el concurso',
    percent: '{{value, number(style: percent)}}',
    stopped: 'La subida se ha detenido. Tu borrador está a salvo.',
    stoppedOffline:
      'La subida se ha detenido. Tu borrador está a salvo: reinténtalo cuando vuelva la conexión.',
    photoRefused:
      'No hemos podido aceptar la foto {{position, number}}. Quítala y prueba con otra.',
    offline: 'No tienes conexión. Podrás presentarla cuando vuelva.',
    closed: 'El reto de esta semana ha terminado. Tu borrador queda guardado para el próximo.',
  },
  edit: {
    title: 'Editar participación',
    photosLocked: 'Las fotos no se pueden cambiar una vez publicadas.',
    save: 'Guardar cambios',
    saved: 'Cambios guardados',
    offline: 'No tienes conexión. Podrás guardar cuando vuelva.',
    closed: 'El reto de esta semana ha terminado, así que ya no puedes cambiar tu participación.',
    unavailableTitle: 'No puedes editar esta participación',
    unavailableBody: 'Se ha retirado o es de otra persona.',
    discardBody: 'Tu participación se quedará como estaba.',
  },
  camera: {
    guide: {
      pizza: 'Centra la pizza en el recuadro',
      avatar: 'Centra tu cara en el recuadro',
    },
    review: '¿Te gusta esta?',
    shutter: 'Hacer foto',
    flip: 'Cambiar de cámara',
    flash: { off: 'Flash desactivado', auto: 'Flash automático', on: 'Flash activado' },
    preview: 'La foto que has hecho',
    retake: 'Repetir',
    use: 'Usar foto',
    captureFailed: 'La foto no ha salido. Inténtalo de nuevo.',
  },
  source: {
    camera: {
      deniedTitle: 'Sin acceso a la cámara',
      deniedBody: {
        pizza:
          'Permite el acceso a la cámara en Ajustes para fotografiar tu pizza, o elige una foto que ya tengas.',
        avatar:
          'Permite el acceso a la cámara en Ajustes para hacerte una foto, o elige una que ya tengas.',
      },
      failedTitle: 'La cámara no se ha abierto',
      failedBody:
        'Puede que otra app la esté usando. Inténtalo de nuevo o elige una foto que ya tengas.',
      alternative: 'Elegir de la galería',
    },
    library: {
      deniedTitle: 'Sin acceso a tus fotos',
      deniedBody: {
        pizza:
          'Permite el acceso a las fotos en Ajustes para elegir una de tu pizza, o haz una ahora.',
        avatar: 'Permite el acceso a las fotos en Ajustes para elegir la tuya, o haz una ahora.',
      },
      failedTitle: 'Tus fotos no se han abierto',
      failedBody: 'Puede que la foto aún se esté descargando. Inténtalo de nuevo o haz una ahora.',
      alternative: 'Usar la cámara',
    },
  },
};
