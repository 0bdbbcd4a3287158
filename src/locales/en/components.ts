export const components = {
  back: 'Back',
  close: 'Close',
  optional: 'optional',
  characterCount: '{{length}} of {{maxLength}} characters',
};
