export const time = {
  short: {
    now: 'now',
    minutes: '{{count}}m',
    hours: '{{count}}h',
    days: '{{count}}d',
    weeks: '{{count}}w',
    years: '{{count}}y',
  },
  long: {
    now: 'just now',
    minutes_one: '{{count}} min ago',
    minutes_other: '{{count}} min ago',
    hours_one: '{{count}} hour ago',
    hours_other: '{{count}} hours ago',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
    weeks_one: '{{count}} week ago',
    weeks_other: '{{count}} weeks ago',
    years_one: '{{count}} year ago',
    years_other: '{{count}} years ago',
  },
};
