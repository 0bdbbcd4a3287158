import type { ThemeTexts } from '../theme-codes.js';

export const themes: ThemeTexts = {
  classics: { title: 'Le classiche', theme: 'Inforna quella che non manca in nessuna pizzeria.' },
  garden: { title: 'Dall’orto', theme: 'Lascia la scena a verdure ed erbe aromatiche.' },
  cheese: { title: 'Fila e fonde', theme: 'Un formaggio o cinque, basta che fili.' },
  redSauce: { title: 'Rosso pomodoro', theme: 'Tutto parte da un’ottima salsa.' },
  crust: {
    title: 'Sua maestà il cornicione',
    theme: 'Gonfio, maculato o croccante: faccelo vedere.',
  },
  signature: {
    title: 'Specialità della casa',
    theme: 'La pizza che gli amici ti chiedono sempre.',
  },
  margherita: {
    title: 'Regina Margherita',
    theme: 'Pomodoro, mozzarella, basilico. Qui non si bara.',
  },
  spicy: { title: 'Alla diavola', theme: 'Peperoncino, ’nduja o miele piccante. Deve pizzicare.' },
  white: { title: 'Settimana bianca', theme: 'Stavolta il pomodoro resta in dispensa.' },
  pan: { title: 'In teglia', theme: 'Detroit, sfincione o padellino, con gli angoli croccanti.' },
  mushrooms: { title: 'Andar per funghi', theme: 'Dagli champignon ai porcini, abbonda.' },
  fridge: { title: 'Svuotafrigo', theme: 'Niente spesa. Usa quello che hai già.' },
  thin: { title: 'Bassa e scrocchiarella', theme: 'Stendila finché il primo morso non si sente.' },
  sweetAndSalty: { title: 'Dolce e salato', theme: 'Fichi, pere e, sì, perfino l’ananas.' },
  hometown: { title: 'Sapore di casa', theme: 'Condiscila con qualcosa delle tue parti.' },
  calzone: {
    title: 'Piega e chiudi',
    theme: 'Settimana del calzone. Taglialo e mostraci il ripieno.',
  },
  threeToppings: {
    title: 'Il numero perfetto',
    theme: 'Tre ingredienti, e ognuno deve meritarsi il posto.',
  },
  seafood: { title: 'Pescato del giorno', theme: 'Acciughe, tonno, gamberi o vongole. Tuffati.' },
  slowDough: {
    title: 'Lunga lievitazione',
    theme: 'Dalle almeno due giorni e mostraci gli alveoli.',
  },
  breakfast: { title: 'Pizza a colazione', theme: 'Rompici sopra un uovo ed è subito mattina.' },
  green: { title: 'Pollice verde', theme: 'Pesto, rucola, spinaci: più è verde, meglio è.' },
  shapes: { title: 'Tutto tranne tonda', theme: 'Cuori, stelle, barchette e felici imprevisti.' },
  plantBased: {
    title: 'Tutta vegetale',
    theme: 'Niente carne, niente latticini, e non manca nulla.',
  },
  travel: { title: 'Giro del mondo', theme: 'Trasforma in pizza un piatto che viene da lontano.' },
  afterTheBake: {
    title: 'Tocco finale',
    theme: 'L’ingrediente migliore si mette all’uscita dal forno.',
  },
  dessert: {
    title: 'Dulcis in fundo',
    theme: 'Cioccolato, frutta o crema sul tuo impasto migliore.',
  },
};
