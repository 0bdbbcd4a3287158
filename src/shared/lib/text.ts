export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts as the server does: Unicode code points after trimming and NFC. */
export function countCodePoints(text: string): number {
  return [...normalizeText(text)].length;
}
