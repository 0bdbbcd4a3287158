export const settings = {
  title: 'Ajustes',
  general: 'General',
  countAtLeast: '{{value, number}}+',
  release: 'Versión {{release}}',
  profile: {
    title: 'Editar perfil',
    edit: 'Editar nombre y foto',
    saved: 'Perfil guardado',
    discardBody: 'Tu nombre de usuario y tu foto se quedarán como estaban.',
  },
  language: {
    title: 'Idioma',
    device: 'Idioma del teléfono',
  },
  legal: {
    title: 'Bases, privacidad y contacto',
    contact: 'Contacto',
    writeToUs: 'Escríbenos',
    noMailApp: 'No hemos podido abrir una app de correo. Escribe a {{email}}.',
    operator: 'Fornada es un servicio de {{name}}, {{address}}.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    body: 'Tus pizzas, puntos e insignias te esperan aquí.',
  },
  deleteAccount: {
    action: 'Eliminar cuenta',
    title: '¿Cuelgas el delantal?',
    body: 'La eliminación de tu cuenta es definitiva.',
    removedTitle: 'Qué se elimina',
    removed: {
      profile: 'Tu perfil, puntos, insignias y datos de acceso',
      content: 'Todas las fotos, recetas y comentarios que publicaste',
      openWeek: 'Tu participación y los votos que has dado esta semana',
    },
    keptTitle: 'Qué se queda',
    kept: 'Las posiciones y los votos de semanas terminadas, como «cuenta eliminada»',
    confirmLabel: 'Escribe {{handle}} para confirmar',
    confirm: 'Eliminar mi cuenta',
    deleted: 'Tu cuenta se ha eliminado.',
  },
};
