export const leaderboard = {
  title: 'Leaderboard',
  live: 'Live',
  final: 'Final',
  notShown: 'Not shown',
  period: { label: 'Weeks to show', current: 'This week', past: 'Past weeks' },
  rowLabel_one: '{{rank}} place, {{handle}}, {{count, number}} vote',
  rowLabel_other: '{{rank}} place, {{handle}}, {{count, number}} votes',
  ownRowLabel_one: '{{rank}} place, your pizza, {{count, number}} vote',
  ownRowLabel_other: '{{rank}} place, your pizza, {{count, number}} votes',
  profileLabel: 'Profile of {{handle}}',
  picker: {
    title: 'Choose a week',
    label: 'Choose a week. Showing week {{weekNumber}}, {{title}}',
    caption: 'Week {{weekNumber}} · {{startDate}} – {{endDate}}',
    loadMore: 'Show earlier weeks',
  },
  result: {
    winTitle: 'You won this one',
    podiumTitle: 'You made the podium',
    body_one: '{{rank}} place with {{count, number}} vote',
    body_other: '{{rank}} place with {{count, number}} votes',
  },
  empty: {
    title: 'The podium is wide open',
    body: 'No pizzas yet this week. The first one in takes the lead.',
    action: 'See the challenge',
  },
  podiumOnly: {
    title: 'There’s room for more',
    body: 'Every pizza entered this week shows up here.',
  },
  betweenWeeks: {
    title: 'The oven is resting',
    body: 'Voting has closed. The ranking starts again with the next challenge.',
    action: 'See the results',
  },
  noPastWeeks: {
    title: 'No results yet',
    body: 'The first winners show up here when this week closes.',
  },
  emptyPastWeek: { title: 'A quiet week', body: 'There are no pizzas to show for this one.' },
};
