import type { ThemeTexts } from '../theme-codes.js';

export const themes: ThemeTexts = {
  classics: { title: 'As clássicas', theme: 'Faça aquela que toda pizzaria tem no cardápio.' },
  garden: { title: 'Direto da horta', theme: 'Deixe os legumes e as ervas brilharem.' },
  cheese: { title: 'A faca e o queijo', theme: 'Um queijo ou cinco, desde que derreta bonito.' },
  redSauce: { title: 'Molho de respeito', theme: 'Tudo começa com um belo molho de tomate.' },
  crust: { title: 'Pelas beiradas', theme: 'Fofinha, tostada ou crocante: mostre essa borda.' },
  signature: { title: 'À moda da casa', theme: 'A pizza que seus amigos vivem pedindo.' },
  margherita: {
    title: 'Semana da marguerita',
    theme: 'Tomate, muçarela, manjericão. Sem disfarce.',
  },
  spicy: { title: 'Pegando fogo', theme: 'Pimenta, ’nduja ou mel picante. É para arder.' },
  white: { title: 'Pizza branca', theme: 'Nesta semana, o tomate fica no armário.' },
  pan: {
    title: 'Na assadeira',
    theme: 'Detroit, siciliana ou de frigideira, com cantinhos crocantes.',
  },
  mushrooms: { title: 'Caça aos cogumelos', theme: 'Do champignon ao shimeji, capriche.' },
  fridge: { title: 'Assalto à geladeira', theme: 'Nada de mercado. Use o que já tem em casa.' },
  thin: {
    title: 'Fininha e crocante',
    theme: 'Abra a massa até dar para ouvir a primeira mordida.',
  },
  sweetAndSalty: { title: 'Doce com salgado', theme: 'Figo, pera e, sim, até abacaxi.' },
  hometown: { title: 'Gostinho de casa', theme: 'Use algo do lugar onde você cresceu.' },
  calzone: {
    title: 'Dobra e fecha',
    theme: 'Semana do calzone. Corte ao meio para a gente ver o recheio.',
  },
  threeToppings: {
    title: 'Três é o bastante',
    theme: 'Três ingredientes, e cada um tem que merecer a vaga.',
  },
  seafood: { title: 'Caiu na rede', theme: 'Aliche, atum, camarão ou vôngole. Mergulhe.' },
  slowDough: { title: 'Massa sem pressa', theme: 'Espere dois dias ou mais e mostre os alvéolos.' },
  breakfast: { title: 'No café da manhã', theme: 'Quebre um ovo por cima e bom dia.' },
  green: { title: 'Sinal verde', theme: 'Pesto, rúcula, espinafre: quanto mais verde, melhor.' },
  shapes: {
    title: 'Tudo menos redonda',
    theme: 'Corações, estrelas, barquinhos e acidentes felizes.',
  },
  plantBased: { title: 'Poder das plantas', theme: 'Sem carne, sem laticínios e sem faltar nada.' },
  travel: { title: 'Volta ao mundo', theme: 'Transforme um prato lá de longe em pizza.' },
  afterTheBake: { title: 'Toque final', theme: 'O melhor ingrediente entra depois do forno.' },
  dessert: { title: 'Hora da sobremesa', theme: 'Chocolate, fruta ou creme na sua melhor massa.' },
};
