import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { typography, type TextVariant } from '../theme/typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

/** System text scaling stops here for titles, so that a long word still fits a phone's width. */
const MAX_TITLE_FONT_SIZE = 40;

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize } = typography[variant];
  const isTitle = fontSize >= typography.sectionTitle.fontSize;

  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SIZE / fontSize : undefined}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
