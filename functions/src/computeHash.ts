import { createHash } from 'node:crypto';

export function computeHash(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
