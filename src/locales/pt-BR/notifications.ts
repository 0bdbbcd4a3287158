export const notifications = {
  title: 'Notificações',
  markAllRead: 'Marcar como lidas',
  allRead: 'Todas as notificações foram marcadas como lidas.',
  emptyTitle: 'Nada por enquanto.',
  emptyBody: 'Votos, comentários, novos desafios e resultados aparecem aqui.',
  sections: { today: 'Hoje', thisWeek: 'Esta semana', earlier: 'Anteriores' },
  unreadTime: '{{time}}, não lida',
  messages: {
    vote_one: 'Sua pizza ganhou <b>{{count, number}} novo voto</b>',
    vote_other: 'Sua pizza ganhou <b>{{count, number}} novos votos</b>',
    comment: '<b>{{handle}}</b>: {{body}}',
    challenge: 'Começou a semana {{weekNumber}}: <b>{{title}}</b>',
    result: 'Saiu o resultado da <b>semana {{weekNumber}}</b>',
    rank: 'Você ficou em <b>{{rank}} lugar</b> na semana {{weekNumber}}',
    rankWithPoints_one:
      'Você ficou em <b>{{rank}} lugar</b> na semana {{weekNumber}} e ganhou {{count, number}} ponto',
    rankWithPoints_other:
      'Você ficou em <b>{{rank}} lugar</b> na semana {{weekNumber}} e ganhou {{count, number}} pontos',
  },
  channels: { activity: 'Votos e comentários', contest: 'Desafios e resultados' },
  prompt: {
    title: 'Notícia quentinha',
    body: 'A gente avisa quando sua pizza ganhar um voto ou comentário e quando começar um novo desafio. Você escolhe quais em Configurações.',
    allow: 'Ativar notificações',
    decline: 'Agora não',
  },
  settings: {
    title: 'Notificações',
    votes: 'Votos',
    comments: 'Comentários',
    challenges: 'Novos desafios',
    results: 'Resultados',
    undetermined: 'As notificações ainda não estão ativadas neste celular.',
    denied: 'As notificações estão desativadas nas configurações do celular.',
    offline: 'Você pode mudar isso quando a conexão voltar.',
    loadError: 'Não deu para carregar suas preferências.',
  },
};
