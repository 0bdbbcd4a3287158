import * as fc from 'fast-check';
import { countCodePoints } from '@/shared/lib/text';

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
