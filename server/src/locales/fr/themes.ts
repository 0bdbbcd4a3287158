import type { ThemeTexts } from '../theme-codes.js';

export const themes: ThemeTexts = {
  classics: {
    title: 'Les classiques',
    theme: 'Prépare celle qu’on trouve dans toutes les pizzerias.',
  },
  garden: { title: 'Du potager', theme: 'Laisse la vedette aux légumes et aux herbes.' },
  cheese: { title: 'Tout un fromage', theme: 'Un fromage ou cinq, pourvu que ça file.' },
  redSauce: { title: 'On voit rouge', theme: 'Tout commence par une bonne sauce tomate.' },
  crust: {
    title: 'Casse la croûte',
    theme: 'Gonflée, tachetée ou croustillante : montre-nous cette bordure.',
  },
  signature: {
    title: 'Spécialité maison',
    theme: 'La pizza que tes proches te réclament toujours.',
  },
  margherita: {
    title: 'Semaine margherita',
    theme: 'Tomate, mozzarella, basilic. Impossible de tricher.',
  },
  spicy: { title: 'Ça va chauffer', theme: 'Piment, ’nduja ou miel épicé. Il faut que ça pique.' },
  white: { title: 'Pizza blanche', theme: 'Cette semaine, la tomate reste au placard.' },
  pan: {
    title: 'À la plaque',
    theme: 'Detroit, sicilienne ou à la poêle, avec des coins qui croustillent.',
  },
  mushrooms: { title: 'Aux champignons', theme: 'Du champignon de Paris au cèpe, ne lésine pas.' },
  fridge: { title: 'Vide-frigo', theme: 'Pas de courses. Fais avec ce que tu as.' },
  thin: { title: 'Fine et croustillante', theme: 'Étale-la jusqu’à entendre la première bouchée.' },
  sweetAndSalty: { title: 'Sucré-salé', theme: 'Figues, poires et, oui, même l’ananas.' },
  hometown: { title: 'Le goût du pays', theme: 'Garnis-la d’un produit de là où tu as grandi.' },
  calzone: { title: 'C’est plié', theme: 'Semaine calzone. Coupe-la pour montrer l’intérieur.' },
  threeToppings: {
    title: 'Jamais deux sans trois',
    theme: 'Trois garnitures, et chacune doit mériter sa place.',
  },
  seafood: {
    title: 'Pêche du jour',
    theme: 'Anchois, thon, crevettes ou palourdes. Jette-toi à l’eau.',
  },
  slowDough: {
    title: 'Pousse lente',
    theme: 'Laisse-lui deux jours ou plus, et montre-nous les alvéoles.',
  },
  breakfast: { title: 'Au petit-déj', theme: 'Casse un œuf dessus, et bonne journée.' },
  green: { title: 'Feu vert', theme: 'Pesto, roquette, épinards : plus c’est vert, mieux c’est.' },
  shapes: { title: 'Tout sauf ronde', theme: 'Cœurs, étoiles, bateaux et heureux accidents.' },
  plantBased: { title: 'Tout végétal', theme: 'Ni viande ni laitages, et rien ne manque.' },
  travel: { title: 'Tour du monde', theme: 'Transforme un plat venu de loin en pizza.' },
  afterTheBake: {
    title: 'Touche finale',
    theme: 'La meilleure garniture s’ajoute à la sortie du four.',
  },
  dessert: { title: 'Place au dessert', theme: 'Chocolat, fruits ou crème sur ta meilleure pâte.' },
};
