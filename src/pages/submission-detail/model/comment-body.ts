const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;
const MAX_LINE_BREAK_COUNT = 5;

/** Drops blank lines and joins the later ones, so that one comment cannot fill several screens. */
export function formatCommentBody(body: string): string {
  const lines = body.split(LINE_BREAK).filter((line) => line.trim() !== '');
  const lastLine = lines.slice(MAX_LINE_BREAK_COUNT).join(' ');
  return [...lines.slice(0, MAX_LINE_BREAK_COUNT), lastLine].join('\n').trim();
}
