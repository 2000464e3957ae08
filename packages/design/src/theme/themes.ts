/** A hue with two values: `colors[tone]` for text and icons, and `tints[tone]` behind them. */
export type Tone =
  'neutral' | 'accent' | 'warning' | 'danger' | 'blue' | 'purple' | 'pink' | 'cyan';

export type ColorName =
  | Tone
  | 'background'
  | 'surface'
  | 'surfaceRaised'
  | 'codeBackground'
  | 'border'
  | 'borderStrong'
  | 'textPrimary'
  | 'textSecondary'
  | 'textTertiary'
  | 'onAccent'
  | 'switchThumb'
  | 'scrim'
  | 'shadow';

export type ThemeName = 'light' | 'dark';

export interface Theme {
  name: ThemeName;
  colors: Record<ColorName, string>;
  /** Opaque, so that a tinted chip has the same contrast on every surface. */
  tints: Record<Tone, string>;
}

export const themes: Record<ThemeName, Theme> = {
  dark: {
    name: 'dark',
    colors: {
      background: '#0B0B0D',
      surface: '#141417',
      surfaceRaised: '#1F1F23',
      codeBackground: '#101013',
      border: '#29292E',
      borderStrong: '#45454D',
      textPrimary: '#F2F2F4',
      textSecondary: '#A8A8B0',
      textTertiary: '#8E8E97',
      onAccent: '#03211A',
      switchThumb: '#FFFFFF',
      scrim: '#000000A6',
      shadow: '#00000080',
      neutral: '#A8A8B0',
      accent: '#3DDBA2',
      warning: '#F4C458',
      danger: '#FF8585',
      blue: '#6CB8FF',
      purple: '#C39BFF',
      pink: '#FF94B0',
      cyan: '#5AD7E0',
    },
    tints: {
      neutral: '#232327',
      accent: '#162C26',
      warning: '#302A1C',
      danger: '#322123',
      blue: '#1C2735',
      purple: '#282235',
      pink: '#32222A',
      cyan: '#192C30',
    },
  },
  light: {
    name: 'light',
    colors: {
      background: '#FAFAFB',
      surface: '#FFFFFF',
      surfaceRaised: '#EFEFF2',
      codeBackground: '#F4F4F6',
      border: '#E1E1E6',
      borderStrong: '#BDBDC6',
      textPrimary: '#19191C',
      textSecondary: '#56565F',
      textTertiary: '#686872',
      onAccent: '#FFFFFF',
      switchThumb: '#FFFFFF',
      scrim: '#19191C66',
      shadow: '#19191C24',
      neutral: '#56565F',
      accent: '#047553',
      warning: '#8A5A00',
      danger: '#BE2B2B',
      blue: '#1667BD',
      purple: '#7443C9',
      pink: '#B8305C',
      cyan: '#0A7079',
    },
    tints: {
      neutral: '#EBEBEF',
      accent: '#DEEFE8',
      warning: '#F6ECD7',
      danger: '#FAE6E6',
      blue: '#E2EDF9',
      purple: '#ECE5F9',
      pink: '#F9E5EC',
      cyan: '#DDEFF1',
    },
  },
};

const BRANCH_TONES: Tone[] = ['accent', 'warning', 'blue', 'purple', 'pink', 'cyan'];

export function getBranchTone(colorIndex: number): Tone {
  return BRANCH_TONES[colorIndex % BRANCH_TONES.length] ?? 'accent';
}
