import { z } from 'zod/v3';
import { INPUT_LIMITS } from '@/shared/input-limits';

/** Catches typing mistakes only, and admits international addresses. The server validates it too. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(INPUT_LIMITS.emailLength)
  .regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/);

const handleSchema = z
  .string()
  .min(INPUT_LIMITS.handleMinLength)
  .max(INPUT_LIMITS.handleLength)
  .regex(/^[a-z0-9_]+$/);

export function normalizeHandle(input: string): string {
  return input.trim().replace(/^@/, '').toLowerCase();
}

export function isValidHandle(handle: string): boolean {
  return handleSchema.safeParse(handle).success;
}

/** Returns the code's digits from typed or pasted text, such as "123 456". */
export function normalizeCode(input: string): string {
  return input.replace(/\D/g, '').slice(0, INPUT_LIMITS.codeLength);
}

export function isCompleteCode(code: string): boolean {
  return code.length === INPUT_LIMITS.codeLength;
}
