/** The app's copy of the server's input limits. A test compares it with `server/openapi.json`. */
export const INPUT_LIMITS = {
  emailLength: 254,
  passwordMinLength: 8,
  passwordLength: 128,
  handleMinLength: 3,
  handleLength: 20,
  codeLength: 6,
  photoCount: 4,
  photoLongSide: 2048,
  photoBytes: 5 * 1024 * 1024,
  ingredientsLength: 500,
  descriptionLength: 1000,
  commentLength: 300,
  reportNoteLength: 300,
} as const;
