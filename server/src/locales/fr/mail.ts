import type { MailTexts } from '../texts.js';

export const mail: MailTexts = {
  verification: (code, lifetimeMinutes) => ({
    subject: `${code} est ton code Fornada`,
    text: [
      `Ton code Fornada est ${code}`,
      `Saisis-le dans l’appli lors de ton premier vote. Il est valable ${lifetimeMinutes} minutes, et tu peux en demander un autre dans l’appli.`,
      'Si tu n’as pas créé de compte Fornada, tu peux ignorer cet e-mail.',
    ].join('\n\n'),
  }),
  passwordReset: (code, lifetimeMinutes) => ({
    subject: `${code} est ton code pour changer de mot de passe Fornada`,
    text: [
      `Ton code pour changer de mot de passe Fornada est ${code}`,
      `Saisis-le dans l’appli pour choisir un nouveau mot de passe. Il est valable ${lifetimeMinutes} minutes. Ne le communique à personne.`,
      'Si tu ne l’as pas demandé, tu peux ignorer cet e-mail. Ton mot de passe reste le même.',
    ].join('\n\n'),
  }),
};
