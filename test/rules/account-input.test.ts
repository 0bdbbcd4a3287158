import * as fc from 'fast-check';
import {
  checkPasswordRules,
  emailSchema,
  isValidNewPassword,
  normalizeCode,
  normalizeHandle,
} from '@/entities/account';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };
const CHARACTERS = { uppercase: 'AZÄÇÑΩ', lowercase: 'azäçßω', digit: '059', symbol: '!_%🍕' };
const WHITESPACE = ' \t\n\u00a0\u2003';

const pickCharacter = (characters: string) => fc.constantFrom(...characters);
const passwordArbitrary = fc.array(pickCharacter(Object.values(CHARACTERS).join('')), {
  maxLength: 14,
});

describe('password rules', () => {
  test.each(['uppercase', 'lowercase', 'digit'] as const)(
    'the %s rule is met exactly when the password has such a character',
    (rule) => {
      const property = fc.property(passwordArbitrary, (characters) => {
        const expected = characters.some((character) => CHARACTERS[rule].includes(character));
        expect(checkPasswordRules(characters.join(''))[rule]).toBe(expected);
      });
      fc.assert(property, RUN_OPTIONS);
    },
  );

  test('without whitespace, the length and space rules are met from 8 code points', () => {
    const property = fc.property(passwordArbitrary, (characters) => {
      const isLongEnough = characters.length >= 8;
      expect(checkPasswordRules(characters.join(''))).toMatchObject({
        minLength: isLongEnough,
        noSpaces: isLongEnough,
      });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('whitespace at any index makes a valid password invalid', () => {
    const password = 'Abcdefg1';
    const property = fc.property(
      pickCharacter(WHITESPACE),
      fc.nat(password.length),
      (whitespace, index) =>
        !isValidNewPassword(password.slice(0, index) + whitespace + password.slice(index)),
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test.each([
    [128, true],
    [129, false],
  ])('validity of a password of %i code points is %s', (length, expected) => {
    expect(isValidNewPassword(`Aa1${'🍕'.repeat(length - 3)}`)).toBe(expected);
  });
});

test.each(['ana+pizza@example.com', "o'neil@example.co.uk", 'josé@correio.pt'])(
  'the email %s is valid',
  (email) => expect(emailSchema.safeParse(email).success).toBe(true),
);

test.each(['', 'ana', 'ana@example', 'ana@example,com', 'ana@@example.com', 'a na@example.com'])(
  'the email "%s" is invalid',
  (email) => expect(emailSchema.safeParse(email).success).toBe(false),
);

test('a handle loses surrounding whitespace, a leading @ and its case', () => {
  expect(normalizeHandle(' @Dough_Ray ')).toBe('dough_ray');
});

test.each(['012 345', ' 012-345\n', 'Code: 012345', '0123456'])(
  'the code in %j is 012345',
  (input) => expect(normalizeCode(input)).toBe('012345'),
);
