import type { Locale } from './locale.js';

type PluralForms = Partial<Record<Intl.LDMLPluralRule, string>> & { other: string };

/** Returns a function that selects the form for a count, or for a rank with type 'ordinal'. */
export function createPluralSelector(locale: Locale, type: Intl.PluralRuleType = 'cardinal') {
  const rules = new Intl.PluralRules(locale, { type });
  return (count: number, forms: PluralForms) => forms[rules.select(count)] ?? forms.other;
}
