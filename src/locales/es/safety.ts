export const safety = {
  menuLabel: 'Denunciar o bloquear',
  report: {
    title: {
      submission: 'Denunciar esta pizza',
      comment: 'Denunciar este comentario',
      user: 'Denunciar este perfil',
    },
    body: 'La persona no sabrá quién la ha denunciado.',
    reasonLabel: 'Motivo',
    reasons: {
      notHomemade: 'No es casera',
      offensive: 'Contenido ofensivo',
      spam: 'Spam',
      notPizza: 'No es pizza',
      other: 'Otro',
    },
    noteLabel: '¿Cuál es el problema?',
    notePlaceholder: 'Cuenta al equipo de moderación qué has visto',
    noteTooLong: 'Usa {{maxLength, number}} caracteres como máximo.',
    changeReason: 'Elegir otro motivo',
    send: 'Enviar denuncia',
    thanksTitle: 'Gracias',
    thanksBody:
      'El equipo de moderación lo revisará. Con denuncias como la tuya, en Fornada hay buen ambiente y juego limpio.',
  },
  block: {
    action: 'Bloquear a {{handle}}',
    title: '¿Bloquear este perfil?',
    body: 'No verás las pizzas, los comentarios ni el perfil de {{handle}}, y tampoco verá los tuyos. No se lo diremos, y puedes quitar el bloqueo en Ajustes.',
    confirm: 'Bloquear',
    success: 'Has bloqueado a {{handle}}.',
  },
  blockedUsers: {
    title: 'Perfiles bloqueados',
    explanation:
      'No ves las pizzas, los comentarios ni el perfil de estas personas, y ellas no ven los tuyos.',
    unblock: 'Desbloquear',
    unblockLabel: 'Desbloquear a {{handle}}',
    success: 'Has desbloqueado a {{handle}}.',
    emptyTitle: 'No has bloqueado a nadie',
    emptyBody: 'Si una persona te molesta, bloquéala desde su pizza, su comentario o su perfil.',
  },
  hidden: {
    title: 'Tu pizza se ha ocultado',
    body: 'El equipo de moderación la ha retirado del concurso. No suma puntos, pero cuenta como tu participación de esa semana. Si es un error, escríbenos.',
  },
};
