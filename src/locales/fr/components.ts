export const components = {
  back: 'Retour',
  close: 'Fermer',
  optional: 'facultatif',
  characterCount: 'Caractères : {{length}} sur {{maxLength}}',
};
