export function formatProgress(progress: number): string {
  return `${Math.floor(progress * 100)}%`;
}
