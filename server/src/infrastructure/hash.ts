import { createHash } from 'node:crypto';

export function hashSha256(text: string) {
  return createHash('sha256').update(text).digest('hex');
}
