export const notifications = {
  title: 'Notificações',
  markAllRead: 'Marcar como lidas',
  allRead: 'Todas as notificações foram marcadas como lidas.',
  emptyTitle: 'Ainda nada.',
  emptyBody: 'Os votos, comentários, novos desafios e resultados aparecem aqui.',
  sections: { today: 'Hoje', thisWeek: 'Esta semana', earlier: 'Anteriores' },
  unreadTime: '{{time}}, por ler',
  messages: {
    vote_one: 'A tua pizza recebeu <b>{{count, number}} novo voto</b>',
    vote_other: 'A tua pizza recebeu <b>{{count, number}} novos votos</b>',
    comment: '<b>{{handle}}</b>: {{body}}',
    challenge: 'Começou a semana {{weekNumber}}: <b>{{title}}</b>',
    result: 'Já saíram os resultados da <b>semana {{weekNumber}}</b>',
    rank: 'Ficaste em <b>{{rank}} lugar</b> na semana {{weekNumber}}',
    rankWithPoints_one:
      'Ficaste em <b>{{rank}} lugar</b> na semana {{weekNumber}} e ganhaste {{count, number}} ponto',
    rankWithPoints_other:
      'Ficaste em <b>{{rank}} lugar</b> na semana {{weekNumber}} e ganhaste {{count, number}} pontos',
  },
  channels: { activity: 'Votos e comentários', contest: 'Desafios e resultados' },
  prompt: {
    title: 'Novidades ainda quentes',
    body: 'Avisamos-te quando a tua pizza receber um voto ou um comentário e quando abrir um novo desafio. Escolhes quais nas Definições.',
    allow: 'Ativar notificações',
    decline: 'Agora não',
  },
  settings: {
    title: 'Notificações',
    votes: 'Votos',
    comments: 'Comentários',
    challenges: 'Novos desafios',
    results: 'Resultados',
    undetermined: 'As notificações ainda não estão ativas neste telemóvel.',
    denied: 'As notificações estão desativadas nas definições do telemóvel.',
    offline: 'Podes alterar isto quando voltares a ter ligação.',
    loadError: 'Não conseguimos carregar as tuas preferências.',
  },
};
