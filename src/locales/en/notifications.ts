export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  allRead: 'All notifications are marked as read.',
  emptyTitle: 'Nothing yet.',
  emptyBody: 'Votes, comments, new challenges and results will show up here.',
  sections: { today: 'Today', thisWeek: 'This week', earlier: 'Earlier' },
  unreadTime: '{{time}}, unread',
  // Text between <b> and </b> is bold.
  messages: {
    vote_one: 'Your pizza got <b>{{count, number}} new vote</b>',
    vote_other: 'Your pizza got <b>{{count, number}} new votes</b>',
    comment: '<b>{{handle}}</b>: {{body}}',
    challenge: 'Week {{weekNumber}} is open: <b>{{title}}</b>',
    result: 'The results of <b>week {{weekNumber}}</b> are in',
    rank: 'You finished <b>{{rank}}</b> in week {{weekNumber}}',
    rankWithPoints_one:
      'You finished <b>{{rank}}</b> in week {{weekNumber}} and earned {{count, number}} point',
    rankWithPoints_other:
      'You finished <b>{{rank}}</b> in week {{weekNumber}} and earned {{count, number}} points',
  },
  channels: { activity: 'Votes and comments', contest: 'Challenges and results' },
  prompt: {
    title: 'Hear it while it’s hot',
    body: 'We’ll tell you when your pizza gets a vote or a comment, and when a new challenge opens. You choose which in Settings.',
    allow: 'Turn on notifications',
    decline: 'Not now',
  },
  settings: {
    title: 'Notifications',
    votes: 'Votes',
    comments: 'Comments',
    challenges: 'New challenges',
    results: 'Results',
    undetermined: 'Notifications aren’t on yet.',
    denied: 'Notifications are off in your phone’s settings.',
    offline: 'You can change these when you’re back online.',
    loadError: 'We couldn’t load your choices.',
  },
};
