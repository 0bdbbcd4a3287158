import type { PizzaName } from './pizzas.js';
import type { Handle } from './users.js';

/** The author 'baker' stands for the author of the submission. */
export type SeedComment = [author: Handle | 'baker', body: string];

/** The open challenge's submissions get the whole thread, earlier ones its first comment. */
export const COMMENTS: Record<PizzaName, SeedComment[]> = {
  margherita: [
    ['cornicione', 'Look at the spots on that crust. Textbook.'],
    ['poolish_paul', 'What hydration is the dough?'],
    ['baker', '65%, with two days in the fridge.'],
    ['nonna_lu', 'Bellissima.'],
  ],
  diavola: [
    ['diego_horno', 'Green chilli on top of spicy salami is brave 🌶️'],
    ['ana_bakes', 'Do the olives go on before the bake?'],
    ['baker', 'Before, but pat them dry first.'],
    ['kenji_kneads', 'The edges of that salami are perfect.'],
    ['friday_dough', 'I know what I’m making on Friday.'],
  ],
  marinara: [
    ['luca_00', 'Who needs cheese when the sauce looks like this?'],
    ['camille_c', 'How do you keep the garlic from burning?'],
    ['baker', 'Let the slices sit in the oil while you stretch the dough.'],
  ],
  pepperoni: [
    ['steel_and_stone', 'Hard to believe this came out of a home oven.'],
    ['slice_of_sam', 'Finally, enough pepperoni.'],
  ],
  bianca: [
    ['hannah_hefe', 'Potato and rosemary is so underrated.'],
    ['pierre_a_pizza', 'Mandoline or a very steady hand?'],
    ['baker', 'Mandoline, on the thinnest setting.'],
  ],
  funghi: [['rafa_massa', 'Searing the mushrooms first! I’m borrowing that.']],
  pesto: [
    ['balcony_oven', 'From one balcony gardener to another: that green is gorgeous.'],
    ['giulia_forno', 'Does the pesto go on before or after the oven?'],
    ['baker', 'A thin layer before, and a spoonful after so it stays bright.'],
  ],
  ortolana: [['noor', 'All those colours. It looks like summer.']],
  'prosciutto-e-rucola': [
    ['ines_no_forno', 'Ham after the bake is the only way.'],
    ['leopard_spots', 'Those Parmesan shavings 😍'],
  ],
  'quattro-formaggi': [['nonna_lu', 'Just the right amount of Gorgonzola. Complimenti!']],
  'pan-pizza': [['kenji_kneads', 'Save me a corner piece.']],
  'heart-shaped': [
    ['priya_bakes', 'Happy anniversary! ❤️'],
    ['baker', 'Thank you! The first one looked more like a potato.'],
  ],
};

/** What happened to ana_bakes's open submission after she last read her notifications. */
export const UNREAD_ACTIVITY = {
  comment: ['tomas', 'Which cherry tomatoes are those? They kept their shape so well.'],
  voteCount: 3,
} satisfies { comment: SeedComment; voteCount: number };
