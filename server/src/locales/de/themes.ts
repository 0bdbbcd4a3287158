import type { ThemeTexts } from '../theme-codes.js';

export const themes: ThemeTexts = {
  classics: {
    title: 'Die Klassiker',
    theme: 'Back die eine, die in jeder Pizzeria auf der Karte steht.',
  },
  garden: { title: 'Aus dem Garten', theme: 'Gemüse und Kräuter spielen die Hauptrolle.' },
  cheese: { title: 'Alles Käse', theme: 'Eine Sorte oder fünf, Hauptsache, er zieht Fäden.' },
  redSauce: { title: 'Wir sehen rot', theme: 'Alles beginnt mit einer guten Tomatensoße.' },
  crust: {
    title: 'Außer Rand und Band',
    theme: 'Luftig, blasig oder knusprig: Zeig uns deinen Rand.',
  },
  signature: {
    title: 'Nach Art des Hauses',
    theme: 'Die Pizza, die sich deine Gäste immer wünschen.',
  },
  margherita: {
    title: 'Margherita pur',
    theme: 'Tomate, Mozzarella, Basilikum. Schummeln zwecklos.',
  },
  spicy: { title: 'Scharfe Sache', theme: 'Chili, ’Nduja oder scharfer Honig. Es darf brennen.' },
  white: { title: 'Ganz in Weiß', theme: 'Die Tomaten bleiben diese Woche im Schrank.' },
  pan: {
    title: 'Vom Blech',
    theme: 'Detroit, sizilianisch oder aus der Pfanne, mit Knusperecken.',
  },
  mushrooms: {
    title: 'Ab in die Pilze',
    theme: 'Von Champignon bis Steinpilz: Leg ordentlich auf.',
  },
  fridge: {
    title: 'Alles muss raus',
    theme: 'Nicht einkaufen. Back mit dem, was der Kühlschrank hergibt.',
  },
  thin: { title: 'Dünn und knusprig', theme: 'Roll sie aus, bis man den ersten Biss hört.' },
  sweetAndSalty: { title: 'Süß trifft salzig', theme: 'Feigen, Birnen und, ja, sogar Ananas.' },
  hometown: {
    title: 'Ein Stück Heimat',
    theme: 'Beleg sie mit etwas von dort, wo du groß geworden bist.',
  },
  calzone: { title: 'Klappe zu', theme: 'Calzone-Woche. Schneid sie auf, wir wollen reinschauen.' },
  threeToppings: {
    title: 'Aller guten Dinge',
    theme: 'Drei Beläge, und jeder muss sich seinen Platz verdienen.',
  },
  seafood: {
    title: 'Fang des Tages',
    theme: 'Sardellen, Thunfisch, Garnelen oder Muscheln. Tauch ein.',
  },
  slowDough: {
    title: 'Gut Teig will Weile',
    theme: 'Gib ihm zwei Tage oder mehr und zeig uns die Poren.',
  },
  breakfast: { title: 'Pizza zum Frühstück', theme: 'Ein Ei obendrauf, und guten Morgen.' },
  green: { title: 'Alles im Grünen', theme: 'Pesto, Rucola, Spinat: je grüner, desto besser.' },
  shapes: {
    title: 'Alles außer rund',
    theme: 'Herzen, Sterne, Schiffchen und glückliche Unfälle.',
  },
  plantBased: { title: 'Rein pflanzlich', theme: 'Kein Fleisch, keine Milch, und nichts fehlt.' },
  travel: { title: 'Einmal um die Welt', theme: 'Mach aus einem Gericht von weit her eine Pizza.' },
  afterTheBake: {
    title: 'Der letzte Schliff',
    theme: 'Der beste Belag kommt erst nach dem Ofen drauf.',
  },
  dessert: {
    title: 'Nachtisch geht immer',
    theme: 'Schokolade, Obst oder Creme auf deinem besten Teig.',
  },
};
