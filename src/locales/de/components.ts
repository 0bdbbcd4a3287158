export const components = {
  back: 'Zurück',
  close: 'Schließen',
  optional: 'optional',
  characterCount: '{{length}} von {{maxLength}} Zeichen',
};
