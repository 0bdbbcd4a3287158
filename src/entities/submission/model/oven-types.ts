import type { Schemas } from '@/shared/api/schemas';

export const OVEN_TYPES = [
  'homeOven',
  'pizzaOven',
  'woodFired',
  'grill',
  'other',
] as const satisfies Schemas['OvenType'][];
