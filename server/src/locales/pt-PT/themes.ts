import type { ThemeTexts } from '../theme-codes.js';

export const themes: ThemeTexts = {
  classics: { title: 'Os clássicos', theme: 'Faz aquela que não falta em nenhuma pizzaria.' },
  garden: { title: 'Da horta', theme: 'Deixa brilhar os legumes e as ervas aromáticas.' },
  cheese: { title: 'A faca e o queijo', theme: 'Um queijo ou cinco, desde que derreta bem.' },
  redSauce: { title: 'Ao rubro', theme: 'Tudo começa num bom molho de tomate.' },
  crust: {
    title: 'Viva o rebordo',
    theme: 'Fofo, tostado ou estaladiço: mostra-nos esse rebordo.',
  },
  signature: {
    title: 'Especialidade da casa',
    theme: 'A pizza que os teus amigos te pedem sempre.',
  },
  margherita: {
    title: 'Semana da margherita',
    theme: 'Tomate, mozarela, manjericão. Sem truques.',
  },
  spicy: { title: 'Com piripíri', theme: 'Malagueta, ’nduja ou mel picante. É para arder.' },
  white: { title: 'Pizza branca', theme: 'Esta semana, o tomate fica na despensa.' },
  pan: {
    title: 'No tabuleiro',
    theme: 'À Detroit, à siciliana ou na frigideira, de cantos estaladiços.',
  },
  mushrooms: { title: 'Aos cogumelos', theme: 'De Paris ou boletos, põe sem medo.' },
  fridge: { title: 'Assalto ao frigorífico', theme: 'Nada de compras. Usa o que já tens em casa.' },
  thin: { title: 'Fina e estaladiça', theme: 'Estica-a até se ouvir a primeira dentada.' },
  sweetAndSalty: { title: 'Doce e salgado', theme: 'Figos, peras e, sim, até ananás.' },
  hometown: { title: 'Sabores da terra', theme: 'Põe-lhe algo do sítio onde cresceste.' },
  calzone: { title: 'Dobra e fecha', theme: 'Semana do calzone. Abre-o para vermos o recheio.' },
  threeToppings: {
    title: 'Trio perfeito',
    theme: 'Três ingredientes, e todos têm de merecer o lugar.',
  },
  seafood: { title: 'O que vem à rede', theme: 'Anchovas, atum, camarão ou amêijoas. Mergulha.' },
  slowDough: {
    title: 'Massa sem pressa',
    theme: 'Dá-lhe dois dias ou mais e mostra-nos os alvéolos.',
  },
  breakfast: { title: 'Ao pequeno-almoço', theme: 'Parte-lhe um ovo por cima e bom dia.' },
  green: { title: 'Luz verde', theme: 'Pesto, rúcula, espinafres: quanto mais verde, melhor.' },
  shapes: { title: 'Tudo menos redonda', theme: 'Corações, estrelas, barcos e acidentes felizes.' },
  plantBased: { title: 'Força vegetal', theme: 'Sem carne, sem laticínios e sem faltar nada.' },
  travel: { title: 'Volta ao mundo', theme: 'Transforma um prato de longe numa pizza.' },
  afterTheBake: { title: 'Toque final', theme: 'O melhor ingrediente entra depois do forno.' },
  dessert: {
    title: 'Lugar para a sobremesa',
    theme: 'Chocolate, fruta ou natas na tua melhor massa.',
  },
};
