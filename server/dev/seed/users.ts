import type { PizzaName } from './pizzas.js';

export const SEED_PASSWORD = 'Fornada1';

export const TEST_LOGINS = {
  ana_bakes: 'entered this week, with a win and five weeks of history',
  dough_ray: 'leads this week',
  first_timer: 'has never entered or voted',
};

export const HANDLES = [
  'ana_bakes',
  'dough_ray',
  'giulia_forno',
  'tomas',
  'nonna_lu',
  'crustpunk',
  'marta_b',
  'jonas',
  'basil_and_ben',
  'leopard_spots',
  'sofia_sourdough',
  'pierre_a_pizza',
  'kenji_kneads',
  'olive_oyl',
  'rafa_massa',
  'hannah_hefe',
  'steel_and_stone',
  'priya_bakes',
  'mozza_mike',
  'ines_no_forno',
  'poolish_paul',
  'camille_c',
  'slice_of_sam',
  'luca_00',
  'balcony_oven',
  'noor',
  'friday_dough',
  'diego_horno',
  'cornicione',
  'first_timer',
] as const;

export type Handle = (typeof HANDLES)[number];

/** These users have the close-up of a pizza as their avatar. */
export const AVATARS: Partial<Record<Handle, PizzaName>> = {
  dough_ray: 'pepperoni',
  giulia_forno: 'margherita',
  nonna_lu: 'marinara',
  crustpunk: 'diavola',
  basil_and_ben: 'pesto',
  sofia_sourdough: 'bianca',
  olive_oyl: 'pan-pizza',
  mozza_mike: 'quattro-formaggi',
};

export function getSeedEmail(handle: string) {
  return `${handle}@example.com`;
}
