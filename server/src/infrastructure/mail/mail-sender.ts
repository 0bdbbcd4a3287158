export type MailMessage = { to: string; subject: string; text: string };

export type MailSender = {
  /** Resolves once the mail server has accepted `message`, and rejects otherwise. */
  send: (message: MailMessage) => Promise<void>;
};
