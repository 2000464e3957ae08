const MAX_STEM_LENGTH = 50;

/** Returns a name that every file system accepts. */
export function createFileName(title: string, extension: 'md' | 'json'): string {
  const words = title.replace(/[\s/\\:*?"<>|.…]+/g, ' ').trim();
  const stem = Array.from(words).slice(0, MAX_STEM_LENGTH).join('').trimEnd();
  return `${stem || 'Chat'}.${extension}`;
}
