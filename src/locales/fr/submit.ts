export const submit = {
  title: 'Ta pizza',
  photos: {
    label: 'Photos',
    count: '{{photoCount, number}} sur {{maxCount, number}}',
    camera: 'Caméra',
    library: 'Galerie',
    cover: 'À la une',
    coverLabel: 'Photo {{position, number}}, à la une',
    makeCover: 'Mettre la photo {{position, number}} à la une',
    coverHint: 'Touche une photo pour la mettre à la une.',
    firstHint: 'Lumière du jour et vue de dessus : effet garanti.',
    required: 'Ajoute au moins une photo.',
    preparing: 'Préparation de la photo {{position, number}}',
    failed: 'Impossible d’ajouter la photo {{position, number}}',
    failedHint_one: 'Impossible d’ajouter la photo indiquée. Retire-la et essaies-en une autre.',
    failedHint_other:
      'Impossible d’ajouter les photos indiquées. Retire-les et essaies-en d’autres.',
    remove: 'Retirer la photo {{position, number}}',
    removeTitle: 'Retirer cette photo ?',
    removeBody: 'Si tu l’as prise dans Fornada, c’est le seul exemplaire.',
    removeConfirm: 'Retirer la photo',
  },
  fields: {
    ingredientsPlaceholder: 'Farine, sauce, fromage, garniture…',
    ingredientsRequired: 'Dis-nous ce qu’il y a sur ta pizza.',
    ovenRequired: 'Choisis le four que tu as utilisé.',
    descriptionPlaceholder: 'La pâte, la cuisson, la petite histoire…',
    tooLong_one: 'Il y a {{count, number}} caractère de trop.',
    tooLong_other: 'Il y a {{count, number}} caractères de trop.',
    incomplete: 'Tu y es presque. Vérifie ce qui est indiqué plus haut.',
  },
  draft: {
    saved: 'Brouillon enregistré',
    saveFailed:
      'Impossible d’enregistrer ton brouillon sur ce téléphone. Libère de l’espace avant de quitter.',
    discard: 'Supprimer le brouillon',
    discardTitle: 'Supprimer ce brouillon ?',
    discardBody: 'Ses photos et son texte seront retirés de Fornada sur ce téléphone.',
    keep: 'Garder le brouillon',
    earlierWeek:
      'La semaine est terminée, mais ton brouillon est intact. Le présenter au défi « {{title}} » ?',
    useForWeek: 'L’utiliser en semaine {{weekNumber}}',
  },
  upload: {
    retry: 'Réessayer',
    photo: 'Envoi de la photo {{position, number}} sur {{photoCount, number}}',
    posting: 'Inscription au concours',
    percent: '{{value, number(style: percent)}}',
    stopped: 'L’envoi s’est interrompu. Ton brouillon est intact.',
    stoppedOffline:
      'L’envoi s’est interrompu. Ton brouillon est intact, réessaie au retour du réseau.',
    photoRefused:
      'Impossible d’accepter la photo {{position, number}}. Retire-la et essaies-en une autre.',
    offline: 'Tu es hors ligne. Tu pourras participer au retour du réseau.',
    closed: 'Le défi de cette semaine est terminé. Ton brouillon est gardé pour le prochain.',
  },
  edit: {
    title: 'Modifier ma pizza',
    photosLocked: 'Les photos publiées ne peuvent plus être changées.',
    save: 'Enregistrer',
    saved: 'Modifications enregistrées',
    offline: 'Tu es hors ligne. Tu pourras enregistrer au retour du réseau.',
    closed: 'Le défi de cette semaine est terminé, tu ne peux plus modifier ta participation.',
    unavailableTitle: 'Tu ne peux pas modifier cette participation',
    unavailableBody: 'Elle a été retirée ou appartient à quelqu’un d’autre.',
    discardBody: 'Ta participation restera telle quelle.',
  },
  camera: {
    guide: {
      pizza: 'Cadre ta pizza dans le carré',
      avatar: 'Cadre ton visage dans le carré',
    },
    review: 'Elle te plaît ?',
    shutter: 'Prendre la photo',
    flip: 'Changer de caméra',
    flash: { off: 'Flash désactivé', auto: 'Flash automatique', on: 'Flash activé' },
    preview: 'La photo que tu as prise',
    retake: 'Reprendre',
    use: 'Utiliser',
    captureFailed: 'La photo n’a pas été prise. Réessaie.',
  },
  source: {
    camera: {
      deniedTitle: 'Pas d’accès à l’appareil photo',
      deniedBody: {
        pizza:
          'Autorise l’accès à l’appareil photo dans les Réglages pour photographier ta pizza, ou choisis une photo existante.',
        avatar:
          'Autorise l’accès à l’appareil photo dans les Réglages pour te prendre en photo, ou choisis une photo existante.',
      },
      failedTitle: 'L’appareil photo ne démarre pas',
      failedBody: 'Une autre appli l’utilise peut-être. Réessaie ou choisis une photo existante.',
      alternative: 'Choisir dans la galerie',
    },
    library: {
      deniedTitle: 'Pas d’accès à tes photos',
      deniedBody: {
        pizza:
          'Autorise l’accès aux photos dans les Réglages pour choisir celle de ta pizza, ou prends-en une maintenant.',
        avatar:
          'Autorise l’accès aux photos dans les Réglages pour choisir la tienne, ou prends-en une maintenant.',
      },
      failedTitle: 'Tes photos ne s’ouvrent pas',
      failedBody:
        'La photo est peut-être encore en téléchargement. Réessaie ou prends-en une maintenant.',
      alternative: 'Prendre une photo',
    },
  },
};
