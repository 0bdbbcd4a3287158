export const safety = {
  menuLabel: 'Denunciar ou bloquear',
  report: {
    title: {
      submission: 'Denunciar esta pizza',
      comment: 'Denunciar este comentário',
      user: 'Denunciar este perfil',
    },
    body: 'Só a moderação fica a saber quem denunciou.',
    reasonLabel: 'Motivo',
    reasons: {
      notHomemade: 'Não é caseira',
      offensive: 'Conteúdo ofensivo',
      spam: 'Spam',
      notPizza: 'Não é pizza',
      other: 'Outro',
    },
    noteLabel: 'Qual é o problema?',
    notePlaceholder: 'Conta à moderação o que viste',
    noteTooLong: 'Usa no máximo {{maxLength, number}} caracteres.',
    changeReason: 'Escolher outro motivo',
    send: 'Enviar denúncia',
    thanksTitle: 'Agradecemos o aviso',
    thanksBody:
      'A moderação vai analisar. Denúncias como a tua mantêm a Fornada simpática e justa.',
  },
  block: {
    action: 'Bloquear {{handle}}',
    title: 'Bloquear este perfil?',
    body: 'Tu e {{handle}} deixam de ver as pizzas, os comentários e o perfil um do outro. Não avisamos ninguém e podes desbloquear nas Definições.',
    confirm: 'Bloquear',
    success: 'Bloqueaste {{handle}}.',
  },
  blockedUsers: {
    title: 'Perfis bloqueados',
    explanation:
      'Não vês as pizzas, os comentários nem o perfil destas pessoas, e elas não veem os teus.',
    unblock: 'Desbloquear',
    unblockLabel: 'Desbloquear {{handle}}',
    success: 'Desbloqueaste {{handle}}.',
    emptyTitle: 'Não bloqueaste ninguém',
    emptyBody:
      'Se alguém te incomodar, bloqueia essa pessoa a partir da pizza, do comentário ou do perfil.',
  },
  hidden: {
    title: 'A tua pizza foi ocultada',
    body: 'A moderação retirou-a do concurso. Não ganha pontos, mas conta como a tua participação dessa semana. Se for engano, escreve-nos.',
  },
};
