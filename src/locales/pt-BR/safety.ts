export const safety = {
  menuLabel: 'Denunciar ou bloquear',
  report: {
    title: {
      submission: 'Denunciar esta pizza',
      comment: 'Denunciar este comentário',
      user: 'Denunciar este perfil',
    },
    body: 'A pessoa não vai saber quem denunciou.',
    reasonLabel: 'Motivo',
    reasons: {
      notHomemade: 'Não é caseira',
      offensive: 'Conteúdo ofensivo',
      spam: 'Spam',
      notPizza: 'Não é pizza',
      other: 'Outro',
    },
    noteLabel: 'Qual é o problema?',
    notePlaceholder: 'Conte à moderação o que você viu',
    noteTooLong: 'Use no máximo {{maxLength, number}} caracteres.',
    changeReason: 'Escolher outro motivo',
    send: 'Enviar denúncia',
    thanksTitle: 'Valeu pelo aviso',
    thanksBody:
      'A moderação vai analisar. Denúncias como a sua mantêm o Fornada acolhedor e justo.',
  },
  block: {
    action: 'Bloquear {{handle}}',
    title: 'Bloquear este perfil?',
    body: 'Você e {{handle}} não vão mais ver as pizzas, os comentários e o perfil um do outro. Não avisamos a pessoa, e você pode desbloquear em Configurações.',
    confirm: 'Bloquear',
    success: 'Você bloqueou {{handle}}.',
  },
  blockedUsers: {
    title: 'Perfis bloqueados',
    explanation:
      'Você não vê as pizzas, os comentários nem o perfil dessas pessoas, e elas não veem os seus.',
    unblock: 'Desbloquear',
    unblockLabel: 'Desbloquear {{handle}}',
    success: 'Você desbloqueou {{handle}}.',
    emptyTitle: 'Nenhum perfil bloqueado',
    emptyBody: 'Se alguém incomodar você, bloqueie pela pizza, pelo comentário ou pelo perfil.',
  },
  hidden: {
    title: 'Sua pizza foi ocultada',
    body: 'A moderação tirou sua pizza do concurso. Ela não ganha pontos, mas conta como sua participação da semana. Se foi engano, fale com a gente.',
  },
};
