import PolyfillPluralRules from 'intl-pluralrules/plural-rules';
import { catalogues } from '@/locales';
import { i18n } from '@/shared/i18n/i18n';
import { LOCALES } from '@/shared/i18n/locales';
import { formatRank } from '@/shared/i18n/rank';

const PLURAL_KEY = /^(.+?(_ordinal)?)_(zero|one|two|few|many|other)$/;

function flattenTexts(section, prefix = ''): [string, string][] {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const getTexts = (locale) => Object.fromEntries(flattenTexts(catalogues[locale].translation));
const englishTexts = getTexts('en');

/** Returns the English keys, with each plural in the CLDR categories of `locale`. */
function listExpectedKeys(locale) {
  const keys = Object.keys(englishTexts).flatMap((key) => {
    const [, stem, ordinalSuffix] = key.match(PLURAL_KEY) ?? [];
    if (!stem) return [key];
    const rules = new PolyfillPluralRules(locale, { type: ordinalSuffix ? 'ordinal' : 'cardinal' });
    return rules.resolvedOptions().pluralCategories.map((category) => `${stem}_${category}`);
  });
  return [...new Set(keys)].sort();
}

const listPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
const listTags = (text) => text.match(/<.*?>/g) ?? [];

describe.each(LOCALES)('the %s catalogue', (locale) => {
  const texts = getTexts(locale);

  test('has exactly the English keys, in its own plural forms', () => {
    expect(Object.keys(texts).sort()).toEqual(listExpectedKeys(locale));
  });

  test.each([
    ['placeholders', listPlaceholders],
    ['markup tags', listTags],
  ])('has the English %s', (_name, listTokens) => {
    for (const [key, text] of Object.entries(texts)) {
      const englishText = englishTexts[key] ?? englishTexts[key.replace(PLURAL_KEY, '$1_other')];
      expect({ [key]: listTokens(text) }).toEqual({ [key]: listTokens(englishText) });
    }
  });

  test('has no empty text, stray space or straight quotation mark', () => {
    expect(Object.values(texts).filter((text) => /^$|^\s|\s$| {2}|['"]/.test(text))).toEqual([]);
  });
});

test('French has no breaking space next to double punctuation', () => {
  expect(Object.values(getTexts('fr')).filter((text) => / [?!:;»]|« /.test(text))).toEqual([]);
});

test.each([
  ['pt-PT', 0, '0 votos'],
  ['pt-BR', 0, '0 voto'],
  ['fr', 0, '0 vote'],
  ['de', 1, '1 Stimme'],
  ['de', 1234, '1.234 Stimmen'],
  ['it', 1_000_000, '1.000.000 voti'],
])('in %s, a vote count of %i reads %s', (lng, count, expectedText) => {
  expect(i18n.t('common.votes', { lng, count })).toBe(expectedText);
});

test.each([
  ['en', 22, '22nd'],
  ['pt-PT', 1, '1.º'],
  ['pt-BR', 1, '1º'],
  ['it', 8, '8º'],
  ['es', 3, '3.ª'],
  ['fr', 1, '1re'],
  ['fr', 2, '2e'],
  ['de', 2, '2.'],
])('in %s, rank %i reads %s', (lng, rank, expectedText) => {
  expect(formatRank(i18n.getFixedT(lng), rank)).toBe(expectedText);
});

test('ranks from 1,000 up read the same with the plural polyfill for Hermes', () => {
  const polyfillRules = new PolyfillPluralRules('en', { type: 'ordinal' });
  const selectSpy = jest
    .spyOn(Intl.PluralRules.prototype, 'select')
    .mockImplementation((count) => polyfillRules.select(count));

  const texts = [1001, 1012, 2023].map((rank) => formatRank(i18n.getFixedT('en'), rank));
  selectSpy.mockRestore();

  expect(texts).toEqual(['1001st', '1012th', '2023rd']);
});

// From 1,000 up the polyfill always selects `other`, which is right for every cardinal text.
test.each(LOCALES)('the plural polyfill for Hermes agrees with ICU in %s', (locale) => {
  const counts = [0, 1, 2, 3, 8, 11, 21, 80, 101];
  for (const type of ['cardinal', 'ordinal'] as const) {
    const selectAll = (rules) => counts.map((count) => rules.select(count));
    expect(selectAll(new PolyfillPluralRules(locale, { type }))).toEqual(
      selectAll(new Intl.PluralRules(locale, { type })),
    );
  }
});
