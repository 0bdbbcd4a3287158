export const components = {
  back: 'Indietro',
  close: 'Chiudi',
  optional: 'opzionale',
  characterCount: '{{length}} caratteri su {{maxLength}}',
};
