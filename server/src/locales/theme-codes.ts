/** Challenges take their themes in this order, and start over after the last. */
export const THEME_CODES = [
  'classics',
  'garden',
  'cheese',
  'redSauce',
  'crust',
  'signature',
  'margherita',
  'spicy',
  'white',
  'pan',
  'mushrooms',
  'fridge',
  'thin',
  'sweetAndSalty',
  'hometown',
  'calzone',
  'threeToppings',
  'seafood',
  'slowDough',
  'breakfast',
  'green',
  'shapes',
  'plantBased',
  'travel',
  'afterTheBake',
  'dessert',
] as const;

export type ThemeCode = (typeof THEME_CODES)[number];
export type ThemeTexts = Record<ThemeCode, { title: string; theme: string }>;
