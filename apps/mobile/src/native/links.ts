export interface Links {
  /** Opens `url` in its default app. Rejects when no installed app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
