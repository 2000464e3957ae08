export type HapticEffect = 'longPress' | 'selection' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
