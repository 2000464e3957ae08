export type HapticEffect = 'longPress' | 'selection' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
