import type { MailTexts } from '../texts.js';

export const mail: MailTexts = {
  verification: (code, lifetimeMinutes) => ({
    subject: `${code} es tu código de Fornada`,
    text: [
      `Tu código de Fornada es ${code}`,
      `Escríbelo en la app cuando des tu primer voto. Vale durante ${lifetimeMinutes} minutos y puedes pedir otro en la app.`,
      'Si no te has registrado en Fornada, puedes ignorar este correo.',
    ].join('\n\n'),
  }),
  passwordReset: (code, lifetimeMinutes) => ({
    subject: `${code} es tu código para restablecer la contraseña de Fornada`,
    text: [
      `Tu código para restablecer la contraseña de Fornada es ${code}`,
      `Escríbelo en la app para elegir una contraseña nueva. Vale durante ${lifetimeMinutes} minutos. No lo compartas con nadie.`,
      'Si no lo has pedido, puedes ignorar este correo. Tu contraseña sigue siendo la misma.',
    ].join('\n\n'),
  }),
};
