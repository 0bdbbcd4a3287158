const VISIBLE_CHARACTER = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}]/u;

/** Returns the text as the server stores it. Invisible characters alone count as empty. */
export function normalizeText(text: string): string {
  return VISIBLE_CHARACTER.test(text) ? text.trim().normalize('NFC') : '';
}

/** Counts as the server does: Unicode code points after trimming and NFC. */
export function countCodePoints(text: string): number {
  return [...normalizeText(text)].length;
}
