import type { MailTexts } from '../texts.js';

export const mail: MailTexts = {
  verification: (code, lifetimeMinutes) => ({
    subject: `${code} ist dein Fornada-Code`,
    text: [
      `Dein Fornada-Code lautet ${code}`,
      `Gib ihn in der App ein, wenn du zum ersten Mal abstimmst. Er gilt ${lifetimeMinutes} Minuten, und du kannst in der App einen neuen anfordern.`,
      'Wenn du dich nicht bei Fornada registriert hast, kannst du diese E-Mail ignorieren.',
    ].join('\n\n'),
  }),
  passwordReset: (code, lifetimeMinutes) => ({
    subject: `${code} ist dein Code für ein neues Fornada-Passwort`,
    text: [
      `Dein Code für ein neues Fornada-Passwort lautet ${code}`,
      `Gib ihn in der App ein, um ein neues Passwort festzulegen. Er gilt ${lifetimeMinutes} Minuten. Gib ihn an niemanden weiter.`,
      'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren. Dein Passwort bleibt, wie es ist.',
    ].join('\n\n'),
  }),
};
