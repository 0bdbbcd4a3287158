export const settings = {
  title: 'Configurações',
  general: 'Geral',
  countAtLeast: '{{value, number}}+',
  release: 'Versão {{release}}',
  profile: {
    title: 'Editar perfil',
    edit: 'Editar nome e foto',
    saved: 'Perfil salvo',
    discardBody: 'Seu nome de usuário e sua foto ficam como estavam.',
  },
  language: {
    title: 'Idioma',
    device: 'Idioma do celular',
  },
  legal: {
    title: 'Regulamento, privacidade e contato',
    contact: 'Contato',
    writeToUs: 'Fale com a gente',
    noMailApp: 'Não deu para abrir um app de e-mail. Escreva para {{email}}.',
    operator: 'O Fornada é operado por {{name}}, {{address}}.',
  },
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    body: 'Suas pizzas, pontos e medalhas ficam aqui esperando você.',
  },
  deleteAccount: {
    action: 'Excluir conta',
    title: 'Vai pendurar o avental?',
    body: 'Não dá para desfazer a exclusão da conta.',
    removedTitle: 'O que é excluído',
    removed: {
      profile: 'Seu perfil, pontos, medalhas e login',
      content: 'Todas as fotos, receitas e comentários que você publicou',
      openWeek: 'Sua participação e os votos que você deu nesta semana',
    },
    keptTitle: 'O que fica',
    kept: 'Colocações e votos das semanas encerradas, como “conta excluída”',
    confirmLabel: 'Digite {{handle}} para confirmar',
    confirm: 'Excluir minha conta',
    deleted: 'Sua conta foi excluída.',
  },
};
