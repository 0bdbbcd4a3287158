import type { SubmissionCreate } from '../../src/features/submissions/schemas.js';

/** Each name has the photos photos/<name>-1.jpg (whole) and photos/<name>-2.jpg (close-up). */
export const PIZZAS = {
  margherita: {
    ingredients: 'San Marzano tomatoes, fior di latte, basil, olive oil, 48-hour dough',
    ovenType: 'woodFired',
    description:
      'Ninety seconds next to the flame. I drained the mozzarella overnight this time, and the middle finally stayed dry.',
  },
  diavola: {
    ingredients: 'Tomato, mozzarella, spicy salami, black olives, green chilli, basil',
    ovenType: 'pizzaOven',
    description: 'Hot enough that my brother went quiet for a minute. Then he took a second slice.',
  },
  marinara: {
    ingredients: 'Crushed tomatoes, sliced garlic, dried oregano, basil, olive oil',
    ovenType: 'woodFired',
    description:
      'No cheese, the way my mother made it. Slice the garlic thin and be generous with the oil.',
  },
  pepperoni: {
    ingredients: 'Tomato sauce, low-moisture mozzarella, lots of pepperoni, chilli flakes',
    ovenType: 'homeOven',
    description:
      'Baking steel on the top rack, an hour of preheating, and the grill for the last minute.',
  },
  bianca: {
    ingredients: 'Thinly sliced potato, ricotta, mozzarella, red onion, rosemary, black pepper',
    ovenType: 'pizzaOven',
    description:
      'Soak the potato slices in salted water first and they cook right through. Sourdough base.',
  },
  funghi: {
    ingredients: 'Tomato, mozzarella, chestnut mushrooms, garlic, thyme',
    ovenType: 'homeOven',
    description: 'I sear the mushrooms in a dry pan before they go on. No more puddles!',
  },
  pesto: {
    ingredients: 'Basil pesto, mozzarella, cherry tomatoes, fresh basil',
    ovenType: 'pizzaOven',
    description:
      'Every leaf and every tomato came from the balcony. The basil plant needs a holiday now.',
  },
  ortolana: {
    ingredients:
      'Tomato, mozzarella, courgette, aubergine, red and yellow peppers, red onion, basil',
    ovenType: 'grill',
    description:
      'Vegetables charred on the grill first, then the pizza on a stone with the lid down.',
  },
  'prosciutto-e-rucola': {
    ingredients: 'Tomato, mozzarella, prosciutto crudo, rocket, shaved Parmesan',
    ovenType: 'pizzaOven',
    description: 'Ham, rocket and Parmesan go on after the bake, so the ham just softens.',
  },
  'quattro-formaggi': {
    ingredients: 'Mozzarella, Gorgonzola, fontina, Parmesan, oregano',
    ovenType: 'homeOven',
    description: 'A slice tried to leave before I could take the photo.',
  },
  'pan-pizza': {
    ingredients:
      'High-hydration dough, mozzarella, sliced tomatoes, black olives, red onion, basil',
    ovenType: 'homeOven',
    description: 'Proofed in a well-oiled tray all afternoon. We argue over the corner pieces.',
  },
  'heart-shaped': {
    ingredients: 'Tomato, mozzarella, mini pepperoni, jalapeños, basil',
    ovenType: 'homeOven',
    description:
      'Our anniversary dinner, ten years running. The shape gets a little better every time.',
  },
} satisfies Record<string, Omit<SubmissionCreate, 'challengeId' | 'photoKeys'>>;

export type PizzaName = keyof typeof PIZZAS;
