export const submit = {
  title: 'La tua pizza',
  photos: {
    label: 'Foto',
    count: '{{photoCount, number}} di {{maxCount, number}}',
    camera: 'Scatta',
    library: 'Galleria',
    cover: 'Copertina',
    coverLabel: 'Foto {{position, number}}, la copertina',
    makeCover: 'Usa la foto {{position, number}} come copertina',
    coverHint: 'Tocca una foto per usarla come copertina.',
    firstHint: 'Luce naturale e vista dall’alto valorizzano la pizza.',
    required: 'Aggiungi almeno una foto.',
    preparing: 'Preparazione della foto {{position, number}}',
    failed: 'Impossibile aggiungere la foto {{position, number}}',
    failedHint_one:
      'Non siamo riusciti ad aggiungere la foto indicata. Rimuovila e provane un’altra.',
    failedHint_other:
      'Non siamo riusciti ad aggiungere le foto indicate. Rimuovile e provane altre.',
    remove: 'Rimuovi la foto {{position, number}}',
    removeTitle: 'Rimuovere questa foto?',
    removeBody: 'Se l’hai scattata con Fornada, questa è l’unica copia.',
    removeConfirm: 'Rimuovi foto',
  },
  fields: {
    ingredientsPlaceholder: 'Farina, salsa, formaggio, condimenti…',
    ingredientsRequired: 'Dicci cosa c’è sulla tua pizza.',
    ovenRequired: 'Scegli il forno in cui l’hai cotta.',
    descriptionPlaceholder: 'L’impasto, la cottura, la sua storia…',
    tooLong_one: 'C’è {{count, number}} carattere di troppo.',
    tooLong_other: 'Ci sono {{count, number}} caratteri di troppo.',
    incomplete: 'Ci sei quasi. Controlla i campi indicati sopra.',
  },
  draft: {
    saved: 'Bozza salvata',
    saveFailed:
      'Non siamo riusciti a salvare la bozza sul telefono. Libera un po’ di spazio prima di uscire.',
    discard: 'Scarta la bozza',
    discardTitle: 'Scartare questa bozza?',
    discardBody: 'Foto e testo saranno rimossi da Fornada su questo telefono.',
    keep: 'Tieni la bozza',
    earlierWeek:
      'La settimana di questa bozza è chiusa, ma la bozza è al sicuro. Vuoi usarla per «{{title}}»?',
    useForWeek: 'Usala per la settimana {{weekNumber}}',
  },
  upload: {
    retry: 'Riprova',
    photo: 'Caricamento foto {{position, number}} di {{photoCount, number}}',
    posting: 'Iscrizione alla gara',
    percent: '{{value, number(style: percent)}}',
    stopped: 'Il caricamento si è interrotto. La bozza è al sicuro.',
    stoppedOffline:
      'Il caricamento si è interrotto. La bozza è al sicuro: riprova quando torni online.',
    photoRefused:
      'Non possiamo accettare la foto {{position, number}}. Rimuovila e provane un’altra.',
    offline: 'Sei offline. Potrai inviarla quando torni online.',
    closed: 'La sfida di questa settimana è chiusa. La bozza resta per la prossima.',
  },
  edit: {
    title: 'Modifica la pizza',
    photosLocked: 'Le foto pubblicate non si possono cambiare.',
    save: 'Salva le modifiche',
    saved: 'Modifiche salvate',
    offline: 'Sei offline. Potrai salvare quando torni online.',
    closed: 'La sfida di questa settimana è chiusa, quindi non puoi più modificare la tua pizza.',
    unavailableTitle: 'Non puoi modificare questa pizza',
    unavailableBody: 'È stata rimossa oppure è di un’altra persona.',
    discardBody: 'La tua pizza resterà com’era.',
  },
  camera: {
    guide: {
      pizza: 'Centra la pizza nel riquadro',
      avatar: 'Centra il viso nel riquadro',
    },
    review: 'Ti piace questa?',
    shutter: 'Scatta foto',
    flip: 'Cambia fotocamera',
    flash: { off: 'Flash spento', auto: 'Flash automatico', on: 'Flash acceso' },
    preview: 'La foto che hai scattato',
    retake: 'Ripeti',
    use: 'Usa foto',
    captureFailed: 'La foto non è venuta. Riprova.',
  },
  source: {
    camera: {
      deniedTitle: 'Nessun accesso alla fotocamera',
      deniedBody: {
        pizza:
          'Consenti l’accesso alla fotocamera nelle Impostazioni per fotografare la pizza, o scegli una foto che hai già.',
        avatar:
          'Consenti l’accesso alla fotocamera nelle Impostazioni per farti una foto, o scegline una che hai già.',
      },
      failedTitle: 'La fotocamera non parte',
      failedBody: 'Forse la sta usando un’altra app. Riprova o scegli una foto che hai già.',
      alternative: 'Scegli dalla galleria',
    },
    library: {
      deniedTitle: 'Nessun accesso alle foto',
      deniedBody: {
        pizza:
          'Consenti l’accesso alle foto nelle Impostazioni per sceglierne una della tua pizza, o scattala adesso.',
        avatar:
          'Consenti l’accesso alle foto nelle Impostazioni per scegliere la tua, o scattala adesso.',
      },
      failedTitle: 'Le tue foto non si aprono',
      failedBody: 'Forse la foto si sta ancora scaricando. Riprova o scattane una adesso.',
      alternative: 'Usa la fotocamera',
    },
  },
};
