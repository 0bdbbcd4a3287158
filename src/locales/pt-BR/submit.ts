export const submit = {
  title: 'Sua pizza',
  photos: {
    label: 'Fotos',
    count: '{{photoCount, number}} de {{maxCount, number}}',
    camera: 'Câmera',
    library: 'Galeria',
    cover: 'Capa',
    coverLabel: 'Foto {{position, number}}, a capa',
    makeCover: 'Usar a foto {{position, number}} como capa',
    coverHint: 'Toque em uma foto para usar como capa.',
    firstHint: 'Luz natural e foto de cima valorizam a pizza.',
    required: 'Adicione pelo menos uma foto.',
    preparing: 'Preparando a foto {{position, number}}',
    failed: 'Não deu para adicionar a foto {{position, number}}',
    failedHint_one: 'Não deu para adicionar a foto marcada. Remova e tente outra.',
    failedHint_other: 'Não deu para adicionar as fotos marcadas. Remova e tente outras.',
    remove: 'Remover a foto {{position, number}}',
    removeTitle: 'Remover esta foto?',
    removeBody: 'Se você tirou a foto no Fornada, esta é a única cópia.',
    removeConfirm: 'Remover foto',
  },
  fields: {
    ingredientsPlaceholder: 'Farinha, molho, queijo, recheio…',
    ingredientsRequired: 'Conte o que vai na sua pizza.',
    ovenRequired: 'Escolha o forno que você usou.',
    descriptionPlaceholder: 'A massa, o preparo, a história por trás…',
    tooLong_one: 'Há {{count, number}} caractere a mais.',
    tooLong_other: 'Há {{count, number}} caracteres a mais.',
    incomplete: 'Quase lá. Confira o que está marcado acima.',
  },
  draft: {
    saved: 'Rascunho salvo',
    saveFailed:
      'Não deu para salvar o rascunho neste celular. Libere espaço antes de sair da tela.',
    discard: 'Descartar rascunho',
    discardTitle: 'Descartar este rascunho?',
    discardBody: 'As fotos e o texto serão removidos do Fornada neste celular.',
    keep: 'Manter rascunho',
    earlierWeek: 'A semana acabou, mas seu rascunho está salvo. Quer usá-lo em “{{title}}”?',
    useForWeek: 'Usar na semana {{weekNumber}}',
  },
  upload: {
    retry: 'Tentar de novo',
    photo: 'Enviando a foto {{position, number}} de {{photoCount, number}}',
    posting: 'Entrando no concurso',
    percent: '{{value, number(style: percent)}}',
    stopped: 'O envio parou. Seu rascunho está salvo.',
    stoppedOffline:
      'O envio parou. Seu rascunho está salvo: tente de novo quando a conexão voltar.',
    photoRefused: 'Não deu para aceitar a foto {{position, number}}. Remova e tente outra.',
    offline: 'Você está offline. Envie quando a conexão voltar.',
    closed: 'O desafio desta semana acabou. Seu rascunho fica salvo para o próximo.',
  },
  edit: {
    title: 'Editar participação',
    photosLocked: 'Não dá para trocar as fotos depois de publicar.',
    save: 'Salvar alterações',
    saved: 'Alterações salvas',
    offline: 'Você está offline. Salve quando a conexão voltar.',
    closed: 'O desafio desta semana acabou, então não dá mais para alterar sua participação.',
    unavailableTitle: 'Você não pode editar esta participação',
    unavailableBody: 'Ela foi removida ou é de outra pessoa.',
    discardBody: 'Sua participação fica como estava.',
  },
  camera: {
    guide: {
      pizza: 'Encaixe a pizza no quadrado',
      avatar: 'Encaixe o rosto no quadrado',
    },
    review: 'Gostou desta?',
    shutter: 'Tirar foto',
    flip: 'Trocar de câmera',
    flash: { off: 'Flash desligado', auto: 'Flash automático', on: 'Flash ligado' },
    preview: 'A foto que você tirou',
    retake: 'Tirar outra',
    use: 'Usar foto',
    captureFailed: 'A foto não saiu. Tente de novo.',
  },
  source: {
    camera: {
      deniedTitle: 'Sem acesso à câmera',
      deniedBody: {
        pizza:
          'Permita o acesso à câmera nas configurações para fotografar sua pizza, ou escolha uma foto que você já tem.',
        avatar:
          'Permita o acesso à câmera nas configurações para tirar sua foto, ou escolha uma que você já tem.',
      },
      failedTitle: 'A câmera não abriu',
      failedBody:
        'Outro app pode estar usando a câmera. Tente de novo ou escolha uma foto que você já tem.',
      alternative: 'Escolher da galeria',
    },
    library: {
      deniedTitle: 'Sem acesso às suas fotos',
      deniedBody: {
        pizza:
          'Permita o acesso às fotos nas configurações para escolher uma da sua pizza, ou tire uma agora.',
        avatar:
          'Permita o acesso às fotos nas configurações para escolher a sua, ou tire uma agora.',
      },
      failedTitle: 'Suas fotos não abriram',
      failedBody: 'Talvez a foto ainda esteja baixando. Tente de novo ou tire uma agora.',
      alternative: 'Usar a câmera',
    },
  },
};
