export const time = {
  short: {
    now: 'jetzt',
    minutes: '{{count}} Min.',
    hours: '{{count}} Std.',
    days: '{{count}} T.',
    weeks: '{{count}} Wo.',
    years: '{{count}} J.',
  },
  long: {
    now: 'gerade eben',
    minutes_one: 'vor {{count}} Min.',
    minutes_other: 'vor {{count}} Min.',
    hours_one: 'vor {{count}} Stunde',
    hours_other: 'vor {{count}} Stunden',
    days_one: 'vor {{count}} Tag',
    days_other: 'vor {{count}} Tagen',
    weeks_one: 'vor {{count}} Woche',
    weeks_other: 'vor {{count}} Wochen',
    years_one: 'vor {{count}} Jahr',
    years_other: 'vor {{count}} Jahren',
  },
};
