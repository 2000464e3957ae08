import { formatCount, type IconName, type Tone } from '@branchlight/design';

import type { Attachment } from '../api/schema';

type FileType = 'image' | 'pdf' | 'word' | 'table' | 'audio' | 'text';

export const FILE_TYPE_APPEARANCES: Record<
  FileType,
  { label: string; icon: IconName; tone: Tone }
> = {
  image: { label: 'Image', icon: 'image-outline', tone: 'cyan' },
  pdf: { label: 'PDF', icon: 'file-document-outline', tone: 'pink' },
  word: { label: 'Word', icon: 'file-word-outline', tone: 'blue' },
  table: { label: 'CSV', icon: 'file-table-outline', tone: 'accent' },
  audio: { label: 'Audio', icon: 'waveform', tone: 'purple' },
  text: { label: 'Text', icon: 'text-box-outline', tone: 'warning' },
};

export function getFileType(mimeType: string): FileType {
  if (mimeType.startsWith('image/')) {
    return 'image';
  }
  if (mimeType.startsWith('audio/')) {
    return 'audio';
  }
  if (mimeType.includes('wordprocessingml')) {
    return 'word';
  }
  if (mimeType === 'application/pdf') {
    return 'pdf';
  }
  return mimeType === 'text/csv' ? 'table' : 'text';
}

/** Returns a caption such as "PDF · 12 pages" or "Image · 340 KB". */
export function describeAttachment({ mime, pageCount, sizeBytes }: Attachment): string {
  const { label } = FILE_TYPE_APPEARANCES[getFileType(mime)];
  const extent = pageCount ? formatCount(pageCount, 'page') : formatAttachmentSize(sizeBytes);
  return `${label} · ${extent}`;
}

function formatAttachmentSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
