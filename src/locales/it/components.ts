export const components = {
  back: 'Indietro',
  close: 'Chiudi',
  optional: 'facoltativo',
  characterCount: '{{length}} caratteri su {{maxLength}}',
};
