export const settings = {
  title: 'Settings',
  general: 'General',
  countAtLeast: '{{value, number}}+',
  release: 'Version {{release}}',
  profile: {
    title: 'Edit profile',
    edit: 'Edit handle and photo',
    saved: 'Profile saved',
    discardBody: 'Your handle and photo will stay as they were.',
  },
  language: {
    title: 'Language',
    device: 'Device default',
  },
  legal: {
    title: 'Rules, privacy and contact',
    contact: 'Contact',
    writeToUs: 'Write to us',
    noMailApp: 'We couldn’t open a mail app. Write to {{email}}.',
    operator: 'Fornada is run by {{name}}, {{address}}.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Your pizzas, points and badges will be here when you’re back.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Hanging up your apron?',
    body: 'Deleting your account can’t be undone.',
    removedTitle: 'What goes',
    removed: {
      profile: 'Your profile, points, badges and sign-in',
      content: 'Every photo, recipe and comment you posted',
      openWeek: 'This week’s entry and the votes you cast this week',
    },
    keptTitle: 'What stays',
    kept: 'Ranks and votes of finished weeks, shown as “deleted baker”',
    confirmLabel: 'Type {{handle}} to confirm',
    confirm: 'Delete my account',
    deleted: 'Your account has been deleted.',
  },
};
