import type { ImportJob } from '../src/api/schema';

/** Creates a finished import that found nothing. */
export function createImportJob(overrides: Partial<ImportJob> = {}): ImportJob {
  return {
    id: 'import-1',
    fileName: 'chatgpt-export.zip',
    state: 'done',
    errorCode: null,
    progress: 1,
    importedCount: 0,
    extendedCount: 0,
    messageCount: 0,
    placeholderCount: 0,
    personaCount: 0,
    memoryCount: 0,
    skippedCount: 0,
    skipGroups: [],
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}
