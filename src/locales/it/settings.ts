export const settings = {
  title: 'Impostazioni',
  general: 'Generali',
  countAtLeast: '{{value, number}}+',
  release: 'Versione {{release}}',
  profile: {
    title: 'Modifica profilo',
    edit: 'Modifica nome e foto',
    saved: 'Profilo salvato',
    discardBody: 'Nome utente e foto resteranno com’erano.',
  },
  language: {
    title: 'Lingua',
    device: 'Lingua del telefono',
  },
  legal: {
    title: 'Regolamento, privacy e contatti',
    contact: 'Contatti',
    writeToUs: 'Scrivici',
    noMailApp: 'Non riusciamo ad aprire un’app di posta. Scrivi a {{email}}.',
    operator: 'Fornada è gestita da {{name}}, {{address}}.',
  },
  signOut: {
    action: 'Esci',
    title: 'Vuoi uscire?',
    body: 'Pizze, punti e medaglie ti aspettano qui.',
  },
  deleteAccount: {
    action: 'Elimina account',
    title: 'Grembiule al chiodo?',
    body: 'L’eliminazione dell’account è definitiva.',
    removedTitle: 'Cosa sparisce',
    removed: {
      profile: 'Profilo, punti, medaglie e dati di accesso',
      content: 'Tutte le foto, le ricette e i commenti che hai pubblicato',
      openWeek: 'La tua pizza in gara e i voti che hai dato questa settimana',
    },
    keptTitle: 'Cosa resta',
    kept: 'Piazzamenti e voti delle settimane concluse, come «account eliminato»',
    confirmLabel: 'Scrivi {{handle}} per confermare',
    confirm: 'Elimina il mio account',
    deleted: 'Il tuo account è stato eliminato.',
  },
};
