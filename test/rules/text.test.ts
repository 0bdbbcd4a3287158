import * as fc from 'fast-check';
import { countCodePoints, normalizeText } from '@/shared/lib/text';

test('an emoji outside the Basic Multilingual Plane counts once', () => {
  expect(countCodePoints('🍕'.repeat(300))).toBe(300);
});

test('surrounding whitespace and the normalization form do not change the count', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(countCodePoints(` \n${text.normalize('NFD')}\t `)).toBe(countCodePoints(text));
    }),
    { seed: 1 },
  );
});

test('a text of only invisible characters is empty', () => {
  expect(normalizeText('\u200b \u3164')).toBe('');
});

test('a joiner inside an emoji is kept', () => {
  expect(normalizeText('👩\u200d🍳')).toBe('👩\u200d🍳');
});
