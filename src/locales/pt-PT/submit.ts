export const submit = {
  title: 'A tua pizza',
  photos: {
    label: 'Fotos',
    count: '{{photoCount, number}} de {{maxCount, number}}',
    camera: 'Câmara',
    library: 'Galeria',
    cover: 'Capa',
    coverLabel: 'Foto {{position, number}}, a capa',
    makeCover: 'Usar a foto {{position, number}} como capa',
    coverHint: 'Toca numa foto para a usar como capa.',
    firstHint: 'Com luz natural e vista de cima, a pizza brilha.',
    required: 'Adiciona pelo menos uma foto.',
    preparing: 'A preparar a foto {{position, number}}',
    failed: 'Não foi possível adicionar a foto {{position, number}}',
    failedHint_one: 'Não conseguimos adicionar a foto assinalada. Remove-a e tenta outra.',
    failedHint_other: 'Não conseguimos adicionar as fotos assinaladas. Remove-as e tenta outras.',
    remove: 'Remover a foto {{position, number}}',
    removeTitle: 'Remover esta foto?',
    removeBody: 'Se a tiraste na Fornada, esta é a única cópia.',
    removeConfirm: 'Remover foto',
  },
  fields: {
    ingredientsPlaceholder: 'Farinha, tomate, queijo, manjericão…',
    ingredientsRequired: 'Diz-nos o que leva a tua pizza.',
    ovenRequired: 'Escolhe o forno que usaste.',
    descriptionPlaceholder: 'A massa, a cozedura, a história…',
    tooLong_one: 'Tens {{count, number}} carácter a mais.',
    tooLong_other: 'Tens {{count, number}} caracteres a mais.',
    incomplete: 'Está quase. Revê o que está assinalado acima.',
  },
  draft: {
    saved: 'Rascunho guardado',
    saveFailed:
      'Não conseguimos guardar o rascunho neste telemóvel. Liberta espaço antes de saíres deste ecrã.',
    discard: 'Descartar rascunho',
    discardTitle: 'Descartar este rascunho?',
    discardBody: 'As fotos e o texto serão removidos da Fornada neste telemóvel.',
    keep: 'Manter rascunho',
    earlierWeek:
      'A semana terminou, mas o teu rascunho está a salvo. Queres usá-lo em «{{title}}»?',
    useForWeek: 'Usar na semana {{weekNumber}}',
  },
  upload: {
    retry: 'Tentar de novo',
    photo: 'A enviar a foto {{position, number}} de {{photoCount, number}}',
    posting: 'A entrar no concurso',
    percent: '{{value, number(style: percent)}}',
    stopped: 'O envio parou. O teu rascunho está a salvo.',
    stoppedOffline:
      'O envio parou. O teu rascunho está a salvo: tenta de novo quando tiveres ligação.',
    photoRefused: 'Não conseguimos aceitar a foto {{position, number}}. Remove-a e tenta outra.',
    offline: 'Estás sem ligação. Podes enviar quando ela voltar.',
    closed: 'O desafio desta semana terminou. O teu rascunho fica guardado para o próximo.',
  },
  edit: {
    title: 'Editar participação',
    photosLocked: 'As fotos não podem ser alteradas depois de publicadas.',
    save: 'Guardar alterações',
    saved: 'Alterações guardadas',
    offline: 'Estás sem ligação. Podes guardar quando ela voltar.',
    closed: 'O desafio desta semana terminou, por isso já não podes alterar a tua participação.',
    unavailableTitle: 'Não podes editar esta participação',
    unavailableBody: 'Foi retirada ou pertence a outra pessoa.',
    discardBody: 'A tua participação fica como estava.',
  },
  camera: {
    guide: {
      pizza: 'Centra a pizza no quadrado',
      avatar: 'Centra o rosto no quadrado',
    },
    review: 'Gostas desta?',
    shutter: 'Tirar foto',
    flip: 'Trocar de câmara',
    flash: { off: 'Flash desligado', auto: 'Flash automático', on: 'Flash ligado' },
    preview: 'A foto que tiraste',
    retake: 'Repetir',
    use: 'Usar foto',
    captureFailed: 'A foto não saiu. Tenta de novo.',
  },
  source: {
    camera: {
      deniedTitle: 'Sem acesso à câmara',
      deniedBody: {
        pizza:
          'Permite o acesso à câmara nas Definições para fotografares a tua pizza, ou escolhe uma foto que já tenhas.',
        avatar:
          'Permite o acesso à câmara nas Definições para tirares a tua foto, ou escolhe uma que já tenhas.',
      },
      failedTitle: 'A câmara não abriu',
      failedBody:
        'Pode estar a ser usada por outra app. Tenta de novo ou escolhe uma foto que já tenhas.',
      alternative: 'Escolher da galeria',
    },
    library: {
      deniedTitle: 'Sem acesso às tuas fotos',
      deniedBody: {
        pizza:
          'Permite o acesso às fotos nas Definições para escolheres uma da tua pizza, ou tira uma agora.',
        avatar:
          'Permite o acesso às fotos nas Definições para escolheres a tua, ou tira uma agora.',
      },
      failedTitle: 'As tuas fotos não abriram',
      failedBody: 'A foto pode ainda estar a ser descarregada. Tenta de novo ou tira uma agora.',
      alternative: 'Usar a câmara',
    },
  },
};
