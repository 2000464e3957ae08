import type { KeyValueStorage } from '../native/storage';

// Android limits the size of one stored value. A UTF-16 code unit takes at most 3 bytes in UTF-8,
// so a chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 300_000;

// `key` holds the chunk count, and `key#0`, `key#1`, … hold the text.
function getChunkKey(key: string, index: number): string {
  return `${key}#${index}`;
}

async function readChunkKeys(storage: KeyValueStorage, key: string): Promise<string[]> {
  const entries = await storage.getMany([key]);
  return Array.from({ length: Number(entries[key] ?? 0) }, (_, index) => getChunkKey(key, index));
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Returns the key of each stored value, without the keys of its chunks. */
export async function listValueKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => !/#\d+$/.test(key));
}

export async function readChunkedValue(
  storage: KeyValueStorage,
  key: string,
): Promise<string | null> {
  const chunkKeys = await readChunkKeys(storage, key);
  if (chunkKeys.length === 0) {
    return null;
  }
  const chunks = await storage.getMany(chunkKeys);
  return chunkKeys.map((chunkKey) => chunks[chunkKey]).join('');
}

/**
 * Stores the count and the chunks in one transaction, so a reader never sees a partial value. Skips
 * the chunks that equal `storedChunks`, which must be the result of the last write to `key`.
 */
export async function writeChunkedValue(
  storage: KeyValueStorage,
  key: string,
  text: string,
  storedChunks: string[] = [],
): Promise<string[]> {
  const chunks = splitIntoChunks(text);
  const obsoleteKeys = (await readChunkKeys(storage, key)).slice(chunks.length);
  const changedEntries = chunks
    .map((chunk, index) => [getChunkKey(key, index), chunk] as const)
    .filter(([, chunk], index) => chunk !== storedChunks[index]);
  await storage.setMany({ [key]: String(chunks.length), ...Object.fromEntries(changedEntries) });
  if (obsoleteKeys.length > 0) {
    await storage.removeMany(obsoleteKeys);
  }
  return chunks;
}

export async function removeChunkedValue(storage: KeyValueStorage, key: string): Promise<void> {
  await storage.removeMany([key, ...(await readChunkKeys(storage, key))]);
}
