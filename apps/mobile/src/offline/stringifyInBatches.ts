const BATCH_SIZE = 200;

/**
 * `JSON.stringify` for plain JSON that yields to the event loop between batches of a long array.
 * One call for a conversation of thousands of messages would block the thread for several frames.
 */
export async function stringifyInBatches(value: unknown): Promise<string> {
  return (await createJsonParts(value)).join('');
}

/** Returns parts instead of a string, so that the text is copied once and not once a level. */
async function createJsonParts(value: unknown): Promise<string[]> {
  if (Array.isArray(value)) {
    return ['[', ...(await createItemParts(value)), ']'];
  }
  if (typeof value === 'object' && value !== null) {
    return ['{', ...(await createMemberParts(value)), '}'];
  }
  return [JSON.stringify(value)];
}

async function createItemParts(items: unknown[]): Promise<string[]> {
  const parts: string[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    const textWithoutBrackets = JSON.stringify(batch).slice(1, -1);
    parts.push(startIndex > 0 ? ',' : '', textWithoutBrackets);
    if (items.length > BATCH_SIZE) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
  }
  return parts;
}

async function createMemberParts(record: object): Promise<string[]> {
  const parts: string[] = [];
  for (const [key, value] of Object.entries(record)) {
    if (value !== undefined) {
      const separator = parts.length > 0 ? ',' : '';
      parts.push(`${separator}${JSON.stringify(key)}:`, ...(await createJsonParts(value)));
    }
  }
  return parts;
}
