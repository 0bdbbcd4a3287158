export const safety = {
  menuLabel: 'Segnala o blocca',
  report: {
    title: {
      submission: 'Segnala questa pizza',
      comment: 'Segnala questo commento',
      user: 'Segnala questo profilo',
    },
    body: 'La persona non saprà chi l’ha segnalata.',
    reasonLabel: 'Motivo',
    reasons: {
      notHomemade: 'Non è fatta in casa',
      offensive: 'Contenuto offensivo',
      spam: 'Spam',
      notPizza: 'Non è una pizza',
      other: 'Altro',
    },
    noteLabel: 'Cosa c’è che non va?',
    notePlaceholder: 'Racconta a chi modera cosa hai visto',
    noteTooLong: 'Usa al massimo {{maxLength, number}} caratteri.',
    changeReason: 'Scegli un altro motivo',
    send: 'Invia segnalazione',
    thanksTitle: 'Grazie',
    thanksBody:
      'La moderazione darà un’occhiata. Segnalazioni come la tua rendono Fornada un posto accogliente e corretto.',
  },
  block: {
    action: 'Blocca {{handle}}',
    title: 'Bloccare questo profilo?',
    body: 'Non vedrai più le pizze, i commenti e il profilo di {{handle}}, e viceversa. Non riceverà alcun avviso e puoi togliere il blocco nelle Impostazioni.',
    confirm: 'Blocca',
    success: 'Hai bloccato {{handle}}.',
  },
  blockedUsers: {
    title: 'Profili bloccati',
    explanation: 'Non vedi le pizze, i commenti e il profilo di queste persone, e viceversa.',
    unblock: 'Sblocca',
    unblockLabel: 'Sblocca {{handle}}',
    success: 'Hai sbloccato {{handle}}.',
    emptyTitle: 'Nessun profilo bloccato',
    emptyBody:
      'Se una persona ti dà fastidio, bloccala dalla sua pizza, dal commento o dal profilo.',
  },
  hidden: {
    title: 'La tua pizza è stata nascosta',
    body: 'La moderazione l’ha tolta dalla gara. Non dà punti, ma conta come la tua pizza di quella settimana. Se è un errore, scrivici.',
  },
};
