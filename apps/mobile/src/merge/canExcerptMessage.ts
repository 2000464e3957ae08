import type { Message } from '../api/schema';

/** A running reply can still change, and a retry replaces the text of a failed one. */
export function canExcerptMessage({ status, content }: Message): boolean {
  return (status === 'complete' || status === 'cancelled') && content.trim() !== '';
}
