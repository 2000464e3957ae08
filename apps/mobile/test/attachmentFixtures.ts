import type { Attachment } from '../src/api/schema';
import type { PickedFile } from '../src/native/files';

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: 'attachment-1',
    messageId: null,
    kind: 'file',
    mime: 'application/pdf',
    fileName: 'plan.pdf',
    sizeBytes: 2048,
    uploadState: 'stored',
    width: null,
    height: null,
    pageCount: null,
    ...overrides,
  };
}

export function buildImageAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return buildAttachment({
    kind: 'image',
    mime: 'image/png',
    fileName: 'chart.png',
    width: 800,
    height: 600,
    ...overrides,
  });
}

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: 'file:///picked/plan.pdf',
    name: 'plan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    ...overrides,
  };
}
