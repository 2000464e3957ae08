import type { PickedFile } from '../native/files';

export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_ATTACHMENT_MEGABYTES = 20;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 2 ** 20;

interface LimitResult {
  acceptedFiles: PickedFile[];
  /** One sentence for each reason that files were refused. */
  refusalTexts: string[];
}

/** Selects the `files` that fit in a message that already has `attachedCount` attachments. */
export function applyAttachmentLimits(files: PickedFile[], attachedCount: number): LimitResult {
  const acceptedFiles: PickedFile[] = [];
  const refusalTexts = new Set<string>();

  for (const file of files) {
    if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
      refusalTexts.add(`${file.name} is over ${MAX_ATTACHMENT_MEGABYTES} MB.`);
    } else if (file.sizeBytes === 0) {
      refusalTexts.add(`${file.name} is empty.`);
    } else if (attachedCount + acceptedFiles.length >= MAX_ATTACHMENT_COUNT) {
      refusalTexts.add(`A message takes up to ${MAX_ATTACHMENT_COUNT} files.`);
    } else {
      acceptedFiles.push(file);
    }
  }
  return { acceptedFiles, refusalTexts: [...refusalTexts] };
}
