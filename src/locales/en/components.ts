export const components = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  optional: 'optional',
  characterCount: '{{length}} of {{maxLength}} characters',
};
