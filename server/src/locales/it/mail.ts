import type { MailTexts } from '../texts.js';

export const mail: MailTexts = {
  verification: (code, lifetimeMinutes) => ({
    subject: `${code} è il tuo codice Fornada`,
    text: [
      `Il tuo codice Fornada è ${code}`,
      `Inseriscilo nell’app quando dai il tuo primo voto. Vale ${lifetimeMinutes} minuti e puoi chiederne un altro dall’app.`,
      'Se non hai creato un account su Fornada, puoi ignorare questa email.',
    ].join('\n\n'),
  }),
  passwordReset: (code, lifetimeMinutes) => ({
    subject: `${code} è il codice per reimpostare la password di Fornada`,
    text: [
      `Il tuo codice per reimpostare la password di Fornada è ${code}`,
      `Inseriscilo nell’app per scegliere una nuova password. Vale ${lifetimeMinutes} minuti. Non condividerlo con nessuno.`,
      'Se non l’hai chiesto tu, puoi ignorare questa email. La tua password resta la stessa.',
    ].join('\n\n'),
  }),
};
