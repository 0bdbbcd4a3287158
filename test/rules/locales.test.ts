import { resolveLocale } from '@/shared/i18n/locales';

test.each([
  ['pt-AO', 'pt-PT'],
  ['pt-PT', 'pt-PT'],
  ['pt', 'pt-BR'],
  ['pt-BR', 'pt-BR'],
  ['de-AT', 'de'],
  ['es-419', 'es'],
  ['ga-IE', 'en'],
])('the device language %s resolves to %s', (languageTag, expectedLocale) => {
  expect(resolveLocale([languageTag])).toBe(expectedLocale);
});

test('the first supported device language wins', () => {
  expect(resolveLocale(['ca-ES', 'es-ES', 'en-US'])).toBe('es');
});
