export const settings = {
  title: 'Definições',
  general: 'Geral',
  countAtLeast: '{{value, number}}+',
  release: 'Versão {{release}}',
  profile: {
    title: 'Editar perfil',
    edit: 'Editar nome e foto',
    saved: 'Perfil guardado',
    discardBody: 'O teu nome de utilizador e a tua foto ficam como estavam.',
  },
  language: {
    title: 'Idioma',
    device: 'Idioma do telemóvel',
  },
  legal: {
    title: 'Regulamento, privacidade e contacto',
    contact: 'Contacto',
    writeToUs: 'Escreve-nos',
    noMailApp: 'Não conseguimos abrir uma app de e-mail. Escreve para {{email}}.',
    operator: 'A Fornada é gerida por {{name}}, {{address}}.',
  },
  signOut: {
    action: 'Terminar sessão',
    title: 'Terminar sessão?',
    body: 'As tuas pizzas, pontos e medalhas ficam à tua espera.',
  },
  deleteAccount: {
    action: 'Eliminar conta',
    title: 'Vais pendurar o avental?',
    body: 'A eliminação da conta é definitiva.',
    removedTitle: 'O que desaparece',
    removed: {
      profile: 'O teu perfil, pontos, medalhas e dados de acesso',
      content: 'Todas as fotos, receitas e comentários que publicaste',
      openWeek: 'A tua participação e os votos que deste esta semana',
    },
    keptTitle: 'O que fica',
    kept: 'As posições e os votos das semanas terminadas, como «conta eliminada»',
    confirmLabel: 'Escreve {{handle}} para confirmar',
    confirm: 'Eliminar a minha conta',
    deleted: 'A tua conta foi eliminada.',
  },
};
