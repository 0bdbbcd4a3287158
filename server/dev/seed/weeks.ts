import type { PizzaName } from './pizzas.js';
import type { Handle } from './users.js';

export type SeedSubmission = [author: Handle, pizza: PizzaName, voteCount: number];

/** One list per challenge, in order of arrival, to fit its theme. The last challenge stays open. */
export const WEEKS: SeedSubmission[][] = [
  // The Classics
  [
    ['nonna_lu', 'marinara', 11],
    ['dough_ray', 'pepperoni', 9],
    ['ana_bakes', 'funghi', 5],
    ['giulia_forno', 'margherita', 14],
    ['crustpunk', 'diavola', 6],
  ],
  // From the Garden
  [
    ['tomas', 'ortolana', 13],
    ['ana_bakes', 'pesto', 10],
    ['sofia_sourdough', 'bianca', 12],
    ['jonas', 'funghi', 4],
    ['nonna_lu', 'marinara', 7],
  ],
  // Say Cheese
  [
    ['mozza_mike', 'margherita', 12],
    ['ana_bakes', 'quattro-formaggi', 19],
    ['marta_b', 'bianca', 9],
    ['dough_ray', 'pan-pizza', 8],
    ['giulia_forno', 'prosciutto-e-rucola', 6],
  ],
  // Seeing Red
  [
    ['nonna_lu', 'marinara', 26],
    ['crustpunk', 'diavola', 14],
    ['dough_ray', 'pepperoni', 11],
    ['ana_bakes', 'pan-pizza', 8],
    ['luca_00', 'margherita', 5],
  ],
  // All About the Crust
  [
    ['giulia_forno', 'margherita', 18],
    ['ana_bakes', 'bianca', 15],
    ['leopard_spots', 'diavola', 9],
    ['dough_ray', 'prosciutto-e-rucola', 12],
    ['tomas', 'funghi', 7],
    ['olive_oyl', 'pan-pizza', 4],
  ],
  // House Special
  [
    ['dough_ray', 'diavola', 21],
    ['giulia_forno', 'margherita', 19],
    ['nonna_lu', 'marinara', 14],
    ['tomas', 'prosciutto-e-rucola', 16],
    ['ana_bakes', 'pesto', 10],
    ['crustpunk', 'pepperoni', 11],
    ['marta_b', 'heart-shaped', 10],
    ['jonas', 'funghi', 7],
    ['sofia_sourdough', 'bianca', 6],
    ['olive_oyl', 'pan-pizza', 5],
    ['priya_bakes', 'ortolana', 3],
    ['mozza_mike', 'quattro-formaggi', 2],
  ],
];
