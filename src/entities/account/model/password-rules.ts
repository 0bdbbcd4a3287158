import { INPUT_LIMITS } from '@/shared/input-limits';
import { countCodePoints } from '@/shared/lib/text';

export const PASSWORD_RULES = ['minLength', 'uppercase', 'lowercase', 'digit', 'noSpaces'] as const;

type PasswordRule = (typeof PASSWORD_RULES)[number];

export function checkPasswordRules(password: string): Record<PasswordRule, boolean> {
  const hasMinLength = countCodePoints(password) >= INPUT_LIMITS.passwordMinLength;
  return {
    minLength: hasMinLength,
    uppercase: /\p{Lu}/u.test(password),
    lowercase: /\p{Ll}/u.test(password),
    digit: /\p{Nd}/u.test(password),
    // Depends on the length, so that an empty field starts with no rule met.
    noSpaces: hasMinLength && !/\s/.test(password),
  };
}

export function isPasswordTooLong(password: string): boolean {
  return countCodePoints(password) > INPUT_LIMITS.passwordLength;
}

export function isValidNewPassword(password: string): boolean {
  return Object.values(checkPasswordRules(password)).every(Boolean) && !isPasswordTooLong(password);
}
