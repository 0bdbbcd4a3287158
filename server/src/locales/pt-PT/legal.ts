import type { LegalTexts } from '../texts.js';

const whatDeletionRemoves =
  'Ao eliminares a conta, removemos o teu perfil, dados de acesso, fotos, textos das participações, comentários, pontos, medalhas, notificações, denúncias e bloqueios, bem como a tua participação e os teus votos da semana em curso. As semanas terminadas mantêm as posições e os votos com o nome «conta eliminada». Guardamos um registo das decisões da moderação, sem o teu nome.';

export const legal: LegalTexts = {
  rules: ({ operatorName, contactEmail }) => ({
    title: 'Regulamento',
    sections: [
      {
        heading: 'Quem pode participar',
        body: `A Fornada é um concurso gratuito para quem cozinha em casa, organizado por ${operatorName}. Não se destina a chefs nem a restaurantes. Usa uma só conta por pessoa.`,
      },
      {
        heading: 'Participações',
        body: 'Cada desafio abre à terça-feira às 00:00 UTC e termina à segunda-feira às 23:59:59 UTC. Participa com uma pizza por semana, com até quatro fotos. A pizza e as fotos têm de ser feitas por ti. Continuam a ser tuas, e autorizas-nos a mostrá-las na Fornada.',
      },
      {
        heading: 'Votos',
        body: 'Vota em quantas pizzas quiseres, uma vez em cada e nunca na tua. Os votos são definitivos, e os outros participantes não veem quem votou.',
      },
      {
        heading: 'Quem ganha',
        body: 'Ganha quem tiver mais votos e, em caso de empate, a participação mais antiga. Cada participação vale 10 pontos, e os três primeiros lugares valem mais 100, 60 e 30. Os pontos e as medalhas são os únicos prémios e não têm valor monetário.',
      },
      {
        heading: 'Respeito e jogo limpo',
        body: `Não toleramos conteúdo ofensivo, assédio, spam nem votos manipulados. Podes denunciar qualquer participação, comentário ou perfil e bloquear qualquer pessoa. A moderação pode ocultar conteúdo, remover votos manipulados e suspender contas. Uma participação ocultada perde a posição e os pontos. Para contestar, escreve para ${contactEmail}.`,
      },
      {
        heading: 'Apple e Google',
        body: 'A Apple e a Google não patrocinam este concurso nem estão de forma alguma envolvidas nele.',
      },
    ],
  }),
  privacy: ({ operatorName, operatorAddress, contactEmail }) => ({
    title: 'Política de privacidade',
    sections: [
      {
        heading: 'Quem somos',
        body: `${operatorName}, ${operatorAddress}, gere a Fornada e é responsável pelo tratamento dos teus dados.`,
      },
      {
        heading: 'O que guardamos',
        body: 'Para realizar o concurso, guardamos o teu endereço de e-mail, nome de utilizador, foto e idioma, e um hash da tua palavra-passe ou o teu identificador de início de sessão da Apple ou da Google. Guardamos também as tuas participações, votos, comentários, pontos, medalhas, notificações, denúncias e bloqueios, e o token de notificações do teu telemóvel. Cada denúncia inclui uma cópia do texto denunciado, que se mantém mesmo que o texto seja editado ou eliminado. Se iniciares sessão com a Apple, guardamos um token encriptado para desassociar a Fornada da tua Conta Apple quando eliminares a tua conta. A localização e outros metadados são removidos das fotos. Para limitar abusos, guardamos um hash do teu endereço IP durante algumas horas.',
      },
      {
        heading: 'O que os outros veem',
        body: 'Quem tem sessão iniciada vê o teu nome de utilizador, foto, participações, comentários, pontos e medalhas. Qualquer pessoa com a ligação para uma foto pode abri-la. Os outros participantes nunca veem o teu e-mail, os teus votos nem as tuas denúncias. A moderação pode vê-los, para tratar de denúncias, de votos manipulados e dos teus pedidos.',
      },
      {
        heading: 'Quem mais intervém',
        body: 'O nosso fornecedor de e-mail entrega os teus códigos. A Apple ou a Google entrega as notificações e trata do início de sessão, se o escolheres. Se a app falhar, pode ser enviado um relatório técnico para a Sentry, sem o teu e-mail nem a tua palavra-passe. Não mostramos anúncios nem vendemos os teus dados.',
      },
      { heading: 'Eliminar os teus dados', body: whatDeletionRemoves },
      {
        heading: 'Os teus direitos',
        body: `Podes editar o perfil e eliminar a conta nas Definições. Para obteres uma cópia dos teus dados, os corrigires ou te opores à sua utilização, escreve para ${contactEmail}. Podes também apresentar reclamação à tua autoridade de proteção de dados.`,
      },
    ],
  }),
  deleteAccount: ({ contactEmail }) => ({
    title: 'Eliminar a tua conta',
    sections: [
      {
        heading: 'Na app',
        body: 'Abre Perfil, depois Definições, e toca em Eliminar conta. Escreve o teu nome de utilizador para confirmar. O efeito é imediato e definitivo.',
      },
      {
        heading: 'Sem a app',
        body: `Escreve para ${contactEmail} a partir do e-mail da tua conta e indica o teu nome de utilizador. Confirmamos que a conta é tua e depois eliminamo-la.`,
      },
      { heading: 'O que é eliminado', body: whatDeletionRemoves },
    ],
  }),
};
