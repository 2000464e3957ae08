import { useTheme } from '@branchlight/design';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

export function useNavigationTheme(): Theme {
  const { name, colors } = useTheme();
  return useMemo(
    () => ({
      dark: name === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [name, colors],
  );
}
