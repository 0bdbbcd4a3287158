export const notifications = {
  title: 'Avisos',
  markAllRead: 'Marcar como leídos',
  allRead: 'Todos los avisos están marcados como leídos.',
  emptyTitle: 'Nada por ahora.',
  emptyBody: 'Aquí verás votos, comentarios, nuevos retos y resultados.',
  sections: { today: 'Hoy', thisWeek: 'Esta semana', earlier: 'Anteriores' },
  unreadTime: '{{time}}, sin leer',
  messages: {
    vote_one: 'Tu pizza tiene <b>{{count, number}} voto nuevo</b>',
    vote_other: 'Tu pizza tiene <b>{{count, number}} votos nuevos</b>',
    comment: '<b>{{handle}}</b>: {{body}}',
    challenge: 'Empieza la semana {{weekNumber}}: <b>{{title}}</b>',
    result: 'Ya están los resultados de la <b>semana {{weekNumber}}</b>',
    rank: 'Quedaste en <b>{{rank}} posición</b> en la semana {{weekNumber}}',
    rankWithPoints_one:
      'Quedaste en <b>{{rank}} posición</b> en la semana {{weekNumber}} y ganaste {{count, number}} punto',
    rankWithPoints_other:
      'Quedaste en <b>{{rank}} posición</b> en la semana {{weekNumber}} y ganaste {{count, number}} puntos',
  },
  channels: { activity: 'Votos y comentarios', contest: 'Retos y resultados' },
  prompt: {
    title: 'Noticias recién horneadas',
    body: 'Te avisamos cuando tu pizza reciba un voto o un comentario y cuando empiece un reto nuevo. Tú eliges cuáles en Ajustes.',
    allow: 'Activar avisos',
    decline: 'Ahora no',
  },
  settings: {
    title: 'Avisos',
    votes: 'Votos',
    comments: 'Comentarios',
    challenges: 'Nuevos retos',
    results: 'Resultados',
    undetermined: 'Los avisos aún no están activados en este teléfono.',
    denied: 'Las notificaciones están desactivadas en los ajustes del teléfono.',
    offline: 'Podrás cambiar esto cuando vuelva la conexión.',
    loadError: 'No hemos podido cargar tus preferencias.',
  },
};
