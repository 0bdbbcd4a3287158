export const time = {
  short: {
    now: 'ora',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days: '{{count}} g',
    weeks: '{{count}} sett.',
    years: '{{count}} a',
  },
  long: {
    now: 'poco fa',
    minutes_one: '{{count}} min fa',
    minutes_other: '{{count}} min fa',
    hours_one: '{{count}} ora fa',
    hours_other: '{{count}} ore fa',
    days_one: '{{count}} giorno fa',
    days_other: '{{count}} giorni fa',
    weeks_one: '{{count}} settimana fa',
    weeks_other: '{{count}} settimane fa',
    years_one: '{{count}} anno fa',
    years_other: '{{count}} anni fa',
  },
};
