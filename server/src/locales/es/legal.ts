import type { LegalTexts } from '../texts.js';

const whatDeletionRemoves =
  'Al eliminar tu cuenta se borran tu perfil, datos de acceso, fotos, textos de las participaciones, comentarios, puntos, insignias, avisos, denuncias y bloqueos, además de tu participación y tus votos de la semana en curso. Las semanas terminadas conservan sus posiciones y votos con el nombre «cuenta eliminada». Guardamos un registro de las decisiones de moderación, sin tu nombre.';

export const legal: LegalTexts = {
  rules: ({ operatorName, contactEmail }) => ({
    title: 'Bases del concurso',
    sections: [
      {
        heading: 'Quién puede participar',
        body: `Fornada es un concurso gratuito para quienes cocinan en casa, organizado por ${operatorName}. No es para chefs ni restaurantes. Usa una sola cuenta por persona.`,
      },
      {
        heading: 'Participaciones',
        body: 'Cada reto empieza el martes a las 00:00 UTC y termina el lunes a las 23:59:59 UTC. Presenta una pizza por semana, con hasta cuatro fotos. La pizza y las fotos tienes que haberlas hecho tú. Siguen siendo tuyas, y nos autorizas a mostrarlas en Fornada.',
      },
      {
        heading: 'Votos',
        body: 'Vota por todas las pizzas que quieras, una vez por cada una y nunca por la tuya. Los votos son definitivos, y el resto de participantes no ve quién ha votado.',
      },
      {
        heading: 'Quién gana',
        body: 'Gana quien tenga más votos y, en caso de empate, quien se presentó antes. Participar da 10 puntos, y las tres primeras posiciones suman 100, 60 y 30 más. Los puntos y las insignias son los únicos premios y no tienen valor económico.',
      },
      {
        heading: 'Respeto y juego limpio',
        body: `No toleramos el contenido ofensivo, el acoso, el spam ni los votos amañados. Puedes denunciar cualquier participación, comentario o perfil y bloquear a cualquier persona. El equipo de moderación puede ocultar contenido, retirar votos amañados y suspender cuentas. Una participación oculta pierde su posición y sus puntos. Para reclamar, escribe a ${contactEmail}.`,
      },
      {
        heading: 'Apple y Google',
        body: 'Apple y Google no patrocinan este concurso ni participan en él de ningún modo.',
      },
    ],
  }),
  privacy: ({ operatorName, operatorAddress, contactEmail }) => ({
    title: 'Política de privacidad',
    sections: [
      {
        heading: 'Quiénes somos',
        body: `${operatorName}, ${operatorAddress}, gestiona Fornada y es responsable del tratamiento de tus datos.`,
      },
      {
        heading: 'Qué guardamos',
        body: 'Para organizar el concurso, guardamos tu correo, tu nombre de usuario, foto e idioma, y un hash de tu contraseña o tu identificador de acceso de Apple o Google. También guardamos tus participaciones, votos, comentarios, puntos, insignias, avisos, denuncias y bloqueos, y el token de notificaciones de tu teléfono. Cada denuncia incluye una copia del texto denunciado, que se conserva aunque ese texto se edite o se elimine. Si inicias sesión con Apple, guardamos un token cifrado para desvincular Fornada de tu cuenta de Apple cuando elimines tu cuenta. La ubicación y otros metadatos se eliminan de las fotos. Para limitar los abusos, conservamos un hash de tu dirección IP durante unas horas.',
      },
      {
        heading: 'Qué ven los demás',
        body: 'Quienes han iniciado sesión ven tu nombre de usuario, foto, participaciones, comentarios, puntos e insignias. Cualquiera que tenga el enlace de una foto puede abrirla. El resto de participantes nunca ve tu correo, tus votos ni tus denuncias. El equipo de moderación sí puede, para atender denuncias, votos amañados y tus solicitudes.',
      },
      {
        heading: 'Quién más interviene',
        body: 'Nuestro proveedor de correo entrega tus códigos. Apple o Google entrega las notificaciones y gestiona el inicio de sesión si lo eliges. Si la app falla, puede enviarse un informe técnico a Sentry, sin tu correo ni tu contraseña. No mostramos anuncios ni vendemos tus datos.',
      },
      { heading: 'Eliminar tus datos', body: whatDeletionRemoves },
      {
        heading: 'Tus derechos',
        body: `Puedes editar tu perfil y eliminar tu cuenta en Ajustes. Para obtener una copia de tus datos, corregirlos u oponerte a su uso, escribe a ${contactEmail}. También puedes reclamar ante tu autoridad de protección de datos.`,
      },
    ],
  }),
  deleteAccount: ({ contactEmail }) => ({
    title: 'Eliminar tu cuenta',
    sections: [
      {
        heading: 'En la app',
        body: 'Abre Perfil, luego Ajustes, y toca Eliminar cuenta. Escribe tu nombre de usuario para confirmar. El efecto es inmediato y no se puede deshacer.',
      },
      {
        heading: 'Sin la app',
        body: `Escribe a ${contactEmail} desde el correo de tu cuenta e indícanos tu nombre de usuario. Comprobaremos que la cuenta es tuya y la eliminaremos.`,
      },
      { heading: 'Qué se elimina', body: whatDeletionRemoves },
    ],
  }),
};
