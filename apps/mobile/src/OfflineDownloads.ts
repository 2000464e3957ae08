import { useRecentDownloads } from './conversations/useRecentDownloads';
import { useMemoryItems } from './memory/useMemory';
import { usePersonas } from './personas/usePersonas';

/** Loads what must be readable offline, whether or not the user has opened its screen. */
export function OfflineDownloads(): null {
  useRecentDownloads();
  useMemoryItems();
  usePersonas();
  return null;
}
