export const components = {
  back: 'Voltar',
  close: 'Fechar',
  optional: 'opcional',
  characterCount: '{{length}} de {{maxLength}} caracteres',
};
