const BATCH_SIZE = 200;

/**
 * `JSON.stringify` for plain JSON that yields to the event loop between batches of a long array.
 * One call for a conversation of thousands of messages would block the thread for several frames.
 */
export async function stringifyInBatches(value: unknown): Promise<string> {
  if (Array.isArray(value)) {
    return stringifyArray(value);
  }
  if (typeof value === 'object' && value !== null) {
    return stringifyObject(value);
  }
  return JSON.stringify(value);
}

async function stringifyArray(items: unknown[]): Promise<string> {
  const batches: string[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    batches.push(JSON.stringify(batch).slice('['.length, -']'.length));
  }
  return `[${batches.join(',')}]`;
}

async function stringifyObject(record: object): Promise<string> {
  const members: string[] = [];
  for (const [key, value] of Object.entries(record)) {
    if (value !== undefined) {
      members.push(`${JSON.stringify(key)}:${await stringifyInBatches(value)}`);
    }
  }
  return `{${members.join(',')}}`;
}
