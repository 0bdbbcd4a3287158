import type { LegalTexts } from '../texts.js';

const whatDeletionRemoves =
  'Ao excluir sua conta, removemos seu perfil, dados de login, fotos, textos das participações, comentários, pontos, medalhas, notificações, denúncias e bloqueios, além da sua participação e dos seus votos da semana atual. As semanas encerradas mantêm as colocações e os votos com o nome “conta excluída”. Guardamos um registro das decisões da moderação, sem o seu nome.';

export const legal: LegalTexts = {
  rules: ({ operatorName, contactEmail }) => ({
    title: 'Regulamento',
    sections: [
      {
        heading: 'Quem pode participar',
        body: `O Fornada é um concurso gratuito para quem cozinha em casa, organizado por ${operatorName}. Não é para chefs nem restaurantes. Use uma só conta por pessoa.`,
      },
      {
        heading: 'Participações',
        body: 'Cada desafio começa na terça-feira às 00:00 UTC e termina na segunda-feira às 23:59:59 UTC. Envie uma pizza por semana, com até quatro fotos. A pizza e as fotos precisam ser feitas por você. Elas continuam sendo suas, e você nos autoriza a exibi-las no Fornada.',
      },
      {
        heading: 'Votos',
        body: 'Vote em quantas pizzas quiser, uma vez em cada e nunca na sua. Os votos são definitivos, e os outros participantes não veem quem votou.',
      },
      {
        heading: 'Quem ganha',
        body: 'Ganha quem tiver mais votos e, em caso de empate, quem enviou primeiro. Cada participação vale 10 pontos, e os três primeiros lugares ganham mais 100, 60 e 30. Pontos e medalhas são os únicos prêmios e não têm valor em dinheiro.',
      },
      {
        heading: 'Respeito e jogo limpo',
        body: `Não toleramos conteúdo ofensivo, assédio, spam nem votos fraudados. Você pode denunciar qualquer participação, comentário ou perfil e bloquear qualquer pessoa. A moderação pode ocultar conteúdo, remover votos fraudados e suspender contas. Uma participação ocultada perde a colocação e os pontos. Para contestar, escreva para ${contactEmail}.`,
      },
      {
        heading: 'Apple e Google',
        body: 'A Apple e o Google não patrocinam este concurso e não têm nenhum envolvimento com ele.',
      },
    ],
  }),
  privacy: ({ operatorName, operatorAddress, contactEmail }) => ({
    title: 'Política de privacidade',
    sections: [
      {
        heading: 'Quem somos',
        body: `${operatorName}, ${operatorAddress}, opera o Fornada e é responsável pelos seus dados.`,
      },
      {
        heading: 'O que armazenamos',
        body: 'Para realizar o concurso, armazenamos seu endereço de e-mail, nome de usuário, foto e idioma, e um hash da sua senha ou seu identificador de login da Apple ou do Google. Também armazenamos suas participações, votos, comentários, pontos, medalhas, notificações, denúncias e bloqueios, e o token de notificações do seu celular. Cada denúncia inclui uma cópia do texto denunciado, que é mantida mesmo que o texto seja editado ou excluído. Se você entrar com a Apple, guardamos um token criptografado para desvincular o Fornada da sua Conta Apple quando você excluir sua conta. A localização e outros metadados são removidos das fotos. Para limitar abusos, guardamos um hash do seu endereço IP por algumas horas.',
      },
      {
        heading: 'O que os outros veem',
        body: 'Quem tem conta e fez login vê seu nome de usuário, foto, participações, comentários, pontos e medalhas. Qualquer pessoa com o link de uma foto pode abri-la. Os outros participantes nunca veem seu e-mail, seus votos nem suas denúncias. A moderação pode ver, para cuidar de denúncias, de votos fraudados e das suas solicitações.',
      },
      {
        heading: 'Quem mais participa',
        body: 'Nosso provedor de e-mail entrega seus códigos. A Apple ou o Google entrega as notificações e cuida do login, se você escolher essa opção. Se o app travar, um relatório técnico pode ser enviado ao Sentry, sem seu e-mail nem sua senha. Não exibimos anúncios nem vendemos seus dados.',
      },
      { heading: 'Exclusão dos seus dados', body: whatDeletionRemoves },
      {
        heading: 'Seus direitos',
        body: `Você pode editar seu perfil e excluir sua conta em Configurações. Para receber uma cópia dos seus dados, corrigi-los ou se opor ao uso deles, escreva para ${contactEmail}. Você também pode reclamar à sua autoridade de proteção de dados.`,
      },
    ],
  }),
  deleteAccount: ({ contactEmail }) => ({
    title: 'Excluir sua conta',
    sections: [
      {
        heading: 'No app',
        body: 'Abra Perfil, depois Configurações, e toque em Excluir conta. Digite seu nome de usuário para confirmar. O efeito é imediato e não pode ser desfeito.',
      },
      {
        heading: 'Sem o app',
        body: `Escreva para ${contactEmail} usando o e-mail da sua conta e informe seu nome de usuário. Vamos confirmar que a conta é sua e depois excluí-la.`,
      },
      { heading: 'O que é excluído', body: whatDeletionRemoves },
    ],
  }),
};
