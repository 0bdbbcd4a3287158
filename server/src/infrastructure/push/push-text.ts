import type { PushMessage } from './push-sender.js';

// JSON encodes a code point in at most 6 bytes, so the text takes at most 3,000 of the 4,096 bytes
// that APNs and FCM allow for a payload.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 400;

export function truncatePushText({ title, body }: PushMessage): { title: string; body: string } {
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
  };
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
