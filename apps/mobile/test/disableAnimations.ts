import { Platform } from 'react-native';

// Animations of React Native's `Animated`, such as a toast's, finish at once. `Animated` reads the
// flag when it loads, so this is the first set-up file.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
