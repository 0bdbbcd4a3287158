import { hash } from 'node:crypto';

export function hashSha256(text: string) {
  return hash('sha256', text);
}
