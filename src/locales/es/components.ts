export const components = {
  back: 'Atrás',
  close: 'Cerrar',
  optional: 'opcional',
  characterCount: '{{length}} de {{maxLength}} caracteres',
};
