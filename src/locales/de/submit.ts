export const submit = {
  title: 'Deine Pizza',
  photos: {
    label: 'Fotos',
    count: '{{photoCount, number}} von {{maxCount, number}}',
    camera: 'Kamera',
    library: 'Galerie',
    cover: 'Titel',
    coverLabel: 'Foto {{position, number}}, das Titelbild',
    makeCover: 'Foto {{position, number}} als Titelbild verwenden',
    coverHint: 'Tippe auf das Foto fürs Titelbild.',
    firstHint: 'Bei Tageslicht und von oben sieht Pizza am besten aus.',
    required: 'Füge mindestens ein Foto hinzu.',
    preparing: 'Foto {{position, number}} wird vorbereitet',
    failed: 'Foto {{position, number}} konnte nicht hinzugefügt werden',
    failedHint_one:
      'Wir konnten das markierte Foto nicht hinzufügen. Entferne es und versuch ein anderes.',
    failedHint_other:
      'Wir konnten die markierten Fotos nicht hinzufügen. Entferne sie und versuch andere.',
    remove: 'Foto {{position, number}} entfernen',
    removeTitle: 'Foto entfernen?',
    removeBody: 'Wenn du es in Fornada aufgenommen hast, gibt es keine Kopie.',
    removeConfirm: 'Foto entfernen',
  },
  fields: {
    ingredientsPlaceholder: 'Mehl, Soße, Käse, Belag …',
    ingredientsRequired: 'Verrate uns, was auf deiner Pizza ist.',
    ovenRequired: 'Wähle, worin du sie gebacken hast.',
    descriptionPlaceholder: 'Der Teig, das Backen, die Geschichte dahinter …',
    tooLong_one: 'Das ist {{count, number}} Zeichen zu viel.',
    tooLong_other: 'Das sind {{count, number}} Zeichen zu viel.',
    incomplete: 'Fast geschafft. Prüf, was oben markiert ist.',
  },
  draft: {
    saved: 'Entwurf gespeichert',
    saveFailed:
      'Wir konnten deinen Entwurf nicht speichern. Gib Speicherplatz frei, bevor du die Seite verlässt.',
    discard: 'Entwurf verwerfen',
    discardTitle: 'Entwurf verwerfen?',
    discardBody: 'Fotos und Text werden auf diesem Handy aus Fornada entfernt.',
    keep: 'Entwurf behalten',
    earlierWeek: 'Die Woche ist vorbei, aber dein Entwurf ist noch da. Bei „{{title}}“ einreichen?',
    useForWeek: 'Für Woche {{weekNumber}} verwenden',
  },
  upload: {
    retry: 'Erneut versuchen',
    photo: 'Foto {{position, number}} von {{photoCount, number}} wird hochgeladen',
    posting: 'Pizza wird eingereicht',
    percent: '{{value, number(style: percent)}}',
    stopped: 'Der Upload wurde unterbrochen. Dein Entwurf ist gespeichert.',
    stoppedOffline:
      'Der Upload wurde unterbrochen. Dein Entwurf ist gespeichert. Versuch es noch mal, sobald du wieder online bist.',
    photoRefused:
      'Wir konnten Foto {{position, number}} nicht annehmen. Entferne es und versuch ein anderes.',
    offline: 'Du bist offline. Einreichen geht, sobald du wieder online bist.',
    closed:
      'Die Challenge dieser Woche ist beendet. Dein Entwurf bleibt für die nächste gespeichert.',
  },
  edit: {
    title: 'Beitrag bearbeiten',
    photosLocked: 'Veröffentlichte Fotos lassen sich nicht ändern.',
    save: 'Änderungen speichern',
    saved: 'Änderungen gespeichert',
    offline: 'Du bist offline. Speichern geht, sobald du wieder online bist.',
    closed: 'Die Challenge dieser Woche ist beendet, dein Beitrag lässt sich nicht mehr ändern.',
    unavailableTitle: 'Du kannst diesen Beitrag nicht ändern',
    unavailableBody: 'Er wurde entfernt oder gehört jemand anderem.',
    discardBody: 'Dein Beitrag bleibt, wie er war.',
  },
  camera: {
    guide: {
      pizza: 'Pizza im Rahmen platzieren',
      avatar: 'Gesicht im Rahmen platzieren',
    },
    review: 'Zufrieden damit?',
    shutter: 'Foto aufnehmen',
    flip: 'Kamera wechseln',
    flash: { off: 'Blitz aus', auto: 'Blitz automatisch', on: 'Blitz an' },
    preview: 'Dein aufgenommenes Foto',
    retake: 'Noch mal',
    use: 'Verwenden',
    captureFailed: 'Die Aufnahme hat nicht geklappt. Versuch es noch mal.',
  },
  source: {
    camera: {
      deniedTitle: 'Kein Zugriff auf die Kamera',
      deniedBody: {
        pizza:
          'Erlaube den Kamerazugriff in den Einstellungen, um deine Pizza zu fotografieren, oder wähle ein vorhandenes Foto.',
        avatar:
          'Erlaube den Kamerazugriff in den Einstellungen, um dein Profilbild aufzunehmen, oder wähle ein vorhandenes Foto.',
      },
      failedTitle: 'Die Kamera startet nicht',
      failedBody:
        'Vielleicht wird sie gerade von einer anderen App genutzt. Versuch es noch mal oder wähle ein vorhandenes Foto.',
      alternative: 'Aus Galerie wählen',
    },
    library: {
      deniedTitle: 'Kein Zugriff auf deine Fotos',
      deniedBody: {
        pizza:
          'Erlaube den Fotozugriff in den Einstellungen, um ein Foto deiner Pizza zu wählen, oder nimm jetzt eins auf.',
        avatar:
          'Erlaube den Fotozugriff in den Einstellungen, um dein Profilbild zu wählen, oder nimm jetzt eins auf.',
      },
      failedTitle: 'Deine Fotos öffnen sich nicht',
      failedBody:
        'Vielleicht wird das Foto noch geladen. Versuch es noch mal oder nimm jetzt eins auf.',
      alternative: 'Kamera verwenden',
    },
  },
};
