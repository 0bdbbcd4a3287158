import type { MailTexts } from '../texts.js';

export const mail: MailTexts = {
  verification: (code, lifetimeMinutes) => ({
    subject: `${code} é o teu código da Fornada`,
    text: [
      `O teu código da Fornada é ${code}`,
      `Introduz o código na app quando deres o teu primeiro voto. É válido por ${lifetimeMinutes} minutos e podes pedir outro na app.`,
      'Se não criaste conta na Fornada, podes ignorar este e-mail.',
    ].join('\n\n'),
  }),
  passwordReset: (code, lifetimeMinutes) => ({
    subject: `${code} é o teu código para repor a palavra-passe da Fornada`,
    text: [
      `O teu código para repor a palavra-passe da Fornada é ${code}`,
      `Introduz o código na app para escolheres uma nova palavra-passe. É válido por ${lifetimeMinutes} minutos. Não o partilhes com ninguém.`,
      'Se não o pediste, podes ignorar este e-mail. A tua palavra-passe fica igual.',
    ].join('\n\n'),
  }),
};
