import type { ThemeTexts } from '../theme-codes.js';

export const themes: ThemeTexts = {
  classics: { title: 'Las de siempre', theme: 'Hornea la que no falta en ninguna pizzería.' },
  garden: { title: 'De la huerta', theme: 'Deja que manden las verduras y las hierbas.' },
  cheese: { title: 'Con mucho queso', theme: 'Un queso o cinco, mientras se funda bien.' },
  redSauce: { title: 'Al rojo vivo', theme: 'Todo empieza con una buena salsa de tomate.' },
  crust: { title: 'El borde importa', theme: 'Inflado, tostado o crujiente: enséñanos ese borde.' },
  signature: {
    title: 'Especialidad de la casa',
    theme: 'La pizza que tus amigos siempre te piden.',
  },
  margherita: {
    title: 'Semana margarita',
    theme: 'Tomate, mozzarella, albahaca. Sin trampa ni cartón.',
  },
  spicy: { title: '¡Que pique!', theme: 'Guindilla, ’nduja o miel picante. Que se note.' },
  white: { title: 'Pizza blanca', theme: 'Esta semana el tomate se queda en la despensa.' },
  pan: { title: 'Al molde', theme: 'Detroit, siciliana o en sartén, con esquinas crujientes.' },
  mushrooms: { title: 'De setas', theme: 'Del champiñón al boletus, no te cortes.' },
  fridge: { title: 'Asalto a la nevera', theme: 'Nada de compras. Usa lo que ya tienes.' },
  thin: { title: 'Fina y crujiente', theme: 'Estírala hasta que se oiga el primer bocado.' },
  sweetAndSalty: { title: 'Dulce y salado', theme: 'Higos, peras y, sí, hasta piña.' },
  hometown: { title: 'Sabor de tu tierra', theme: 'Ponle algo del lugar donde creciste.' },
  calzone: {
    title: 'Dobla y cierra',
    theme: 'Semana del calzone. Ábrelo para que veamos el relleno.',
  },
  threeToppings: {
    title: 'No hay dos sin tres',
    theme: 'Tres ingredientes, y cada uno debe ganarse el sitio.',
  },
  seafood: { title: 'Pesca del día', theme: 'Anchoas, atún, gambas o almejas. Tírate al agua.' },
  slowDough: { title: 'Masa sin prisa', theme: 'Dale dos días o más y enséñanos los alvéolos.' },
  breakfast: { title: 'Para desayunar', theme: 'Ponle un huevo encima y buenos días.' },
  green: {
    title: 'Que te quiero verde',
    theme: 'Pesto, rúcula, espinacas: cuanto más verde, mejor.',
  },
  shapes: {
    title: 'Todo menos redonda',
    theme: 'Corazones, estrellas, barcas y accidentes felices.',
  },
  plantBased: { title: 'Poder vegetal', theme: 'Sin carne, sin lácteos y sin que falte nada.' },
  travel: { title: 'La vuelta al mundo', theme: 'Convierte en pizza un plato de muy lejos.' },
  afterTheBake: {
    title: 'El toque final',
    theme: 'El mejor ingrediente se pone al salir del horno.',
  },
  dessert: {
    title: 'Hueco para el postre',
    theme: 'Chocolate, fruta o crema sobre tu mejor masa.',
  },
};
