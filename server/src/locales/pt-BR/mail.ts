import type { MailTexts } from '../texts.js';

export const mail: MailTexts = {
  verification: (code, lifetimeMinutes) => ({
    subject: `${code} é seu código do Fornada`,
    text: [
      `Seu código do Fornada é ${code}`,
      `Digite o código no app quando for dar seu primeiro voto. Ele vale por ${lifetimeMinutes} minutos, e você pode pedir outro no app.`,
      'Se você não se cadastrou no Fornada, pode ignorar este e-mail.',
    ].join('\n\n'),
  }),
  passwordReset: (code, lifetimeMinutes) => ({
    subject: `${code} é seu código para redefinir a senha do Fornada`,
    text: [
      `Seu código para redefinir a senha do Fornada é ${code}`,
      `Digite o código no app para criar uma nova senha. Ele vale por ${lifetimeMinutes} minutos. Não compartilhe com ninguém.`,
      'Se você não pediu o código, pode ignorar este e-mail. Sua senha continua a mesma.',
    ].join('\n\n'),
  }),
};
