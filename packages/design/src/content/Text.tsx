import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { MAX_TITLE_FONT_SCALE, typography, type TextVariant } from '../theme/typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isTitle = typography[variant].fontSize >= typography.sectionTitle.fontSize;

  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : undefined}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
