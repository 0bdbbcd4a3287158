export const safety = {
  menuLabel: 'Signaler ou bloquer',
  report: {
    title: {
      submission: 'Signaler cette pizza',
      comment: 'Signaler ce commentaire',
      user: 'Signaler ce profil',
    },
    body: 'La personne ne saura pas qui l’a signalée.',
    reasonLabel: 'Motif',
    reasons: {
      notHomemade: 'Pas faite maison',
      offensive: 'Contenu offensant',
      spam: 'Spam',
      notPizza: 'Pas une pizza',
      other: 'Autre',
    },
    noteLabel: 'Quel est le problème ?',
    notePlaceholder: 'Décris à la modération ce que tu as vu',
    noteTooLong: 'Utilise {{maxLength, number}} caractères au maximum.',
    changeReason: 'Choisir un autre motif',
    send: 'Envoyer le signalement',
    thanksTitle: 'Merci',
    thanksBody:
      'La modération va regarder. Grâce aux signalements comme le tien, Fornada reste convivial et équitable.',
  },
  block: {
    action: 'Bloquer {{handle}}',
    title: 'Bloquer ce profil ?',
    body: 'Tu ne verras plus les pizzas, les commentaires ni le profil de {{handle}}, et inversement. On ne lui dira rien, et tu peux lever le blocage dans les Réglages.',
    confirm: 'Bloquer',
    success: 'Tu as bloqué {{handle}}.',
  },
  blockedUsers: {
    title: 'Profils bloqués',
    explanation:
      'Tu ne vois pas les pizzas, les commentaires ni le profil de ces personnes, et inversement.',
    unblock: 'Débloquer',
    unblockLabel: 'Débloquer {{handle}}',
    success: 'Tu as débloqué {{handle}}.',
    emptyTitle: 'Aucun profil bloqué',
    emptyBody:
      'Si une personne t’importune, bloque-la depuis sa pizza, son commentaire ou son profil.',
  },
  hidden: {
    title: 'Ta pizza a été masquée',
    body: 'La modération l’a retirée du concours. Elle ne rapporte aucun point, mais compte comme ta participation de la semaine. Si c’est une erreur, écris-nous.',
  },
};
