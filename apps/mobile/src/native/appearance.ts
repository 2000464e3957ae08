export interface Appearance {
  /** Themes what the system draws in the app: the keyboard, pickers and the navigation bar. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}
