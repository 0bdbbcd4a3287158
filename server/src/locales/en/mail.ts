import type { MailTexts } from '../texts.js';

export const mail: MailTexts = {
  verification: (code, lifetimeMinutes) => ({
    subject: `${code} is your Fornada code`,
    text: [
      `Your Fornada code is ${code}`,
      `Enter it in the app when you cast your first vote. It works for ${lifetimeMinutes} minutes, and you can ask for a new one in the app.`,
      'If you didn’t sign up for Fornada, you can ignore this email.',
    ].join('\n\n'),
  }),
  passwordReset: (code, lifetimeMinutes) => ({
    subject: `${code} is your Fornada password reset code`,
    text: [
      `Your Fornada password reset code is ${code}`,
      `Enter it in the app to choose a new password. It works for ${lifetimeMinutes} minutes. Don’t share it with anyone.`,
      'If you didn’t ask for it, you can ignore this email. Your password stays the same.',
    ].join('\n\n'),
  }),
};
