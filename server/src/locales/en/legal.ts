import type { LegalTexts } from '../texts.js';

const whatDeletionRemoves =
  'Deleting your account removes your profile, sign-in details, photos, entry texts, comments, points, badges, notifications, reports and blocks, and your entry and votes in the current week. Finished weeks keep their ranks and votes under the name “deleted baker”. We keep a record of moderators’ decisions, without your name.';

export const legal: LegalTexts = {
  rules: ({ operatorName, contactEmail }) => ({
    title: 'Contest rules',
    sections: [
      {
        heading: 'Who can enter',
        body: `Fornada is a free contest for home cooks, run by ${operatorName}. It is not for chefs or restaurants. Use one account per person.`,
      },
      {
        heading: 'Entries',
        body: 'A challenge opens every Tuesday at 00:00 UTC and closes on Monday at 23:59:59 UTC. Enter one pizza a week, with up to four photos. You must have made the pizza and taken the photos yourself. They remain yours, and you allow us to show them in Fornada.',
      },
      {
        heading: 'Votes',
        body: 'Vote for as many pizzas as you like, once each and never for your own. Votes are final, and other bakers can’t see who voted.',
      },
      {
        heading: 'Winning',
        body: 'The most votes wins, and a tie goes to the earlier entry. An entry earns 10 points, and the top three earn 100, 60 and 30 more. Points and badges are the only prizes and have no cash value.',
      },
      {
        heading: 'Be kind, play fair',
        body: `We don’t tolerate offensive content, harassment, spam or rigged votes. You can report any entry, comment or profile, and block any baker. Moderators may hide content, remove rigged votes and suspend accounts. A hidden entry loses its rank and points. To appeal, write to ${contactEmail}.`,
      },
      {
        heading: 'Apple and Google',
        body: 'Apple and Google are not sponsors of this contest and are not involved in it in any way.',
      },
    ],
  }),
  privacy: ({ operatorName, operatorAddress, contactEmail }) => ({
    title: 'Privacy policy',
    sections: [
      {
        heading: 'Who we are',
        body: `${operatorName}, ${operatorAddress}, runs Fornada and is responsible for your data.`,
      },
      {
        heading: 'What we store',
        body: 'To run the contest, we store your email address, your handle, photo and language, and either a hash of your password or your Apple or Google sign-in identifier. We also store your entries, votes, comments, points, badges, notifications, reports and blocks, and your phone’s push token. A report includes a copy of the reported text, which stays if its author edits or deletes that text. If you sign in with Apple, we keep an encrypted token to disconnect Fornada from your Apple Account when you delete your account. Location and other metadata are removed from photos. To limit abuse, we keep a hash of your IP address for a few hours.',
      },
      {
        heading: 'What others see',
        body: 'Signed-in bakers see your handle, photo, entries, comments, points and badges. Anyone with the link to a photo can open it. Other bakers never see your email address, your votes or your reports. Moderators can, in order to handle reports, rigged votes and your requests.',
      },
      {
        heading: 'Who else is involved',
        body: 'Our email provider delivers your codes. Apple or Google delivers push notifications, and handles sign-in if you choose it. If the app crashes, a technical report may go to Sentry, without your email address or password. We show no ads and don’t sell your data.',
      },
      { heading: 'Deleting your data', body: whatDeletionRemoves },
      {
        heading: 'Your rights',
        body: `You can edit your profile and delete your account in Settings. To get a copy of your data, correct it or object to its use, write to ${contactEmail}. You can also complain to your data protection authority.`,
      },
    ],
  }),
  deleteAccount: ({ contactEmail }) => ({
    title: 'Delete your account',
    sections: [
      {
        heading: 'In the app',
        body: 'Open Profile, then Settings, and tap Delete account. Type your handle to confirm. This takes effect at once and can’t be undone.',
      },
      {
        heading: 'Without the app',
        body: `Write to ${contactEmail} from the email address of your account, and tell us your handle. We will check that the account is yours, then delete it.`,
      },
      { heading: 'What is deleted', body: whatDeletionRemoves },
    ],
  }),
};
