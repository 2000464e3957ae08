import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import type { ColorName } from '../theme/themes';
import { typography, type TextVariant } from '../theme/typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof alignmentStyles;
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
  const colorStyles = useColorStyles();
  const { fontSize } = typography[variant];
  const isTitle = fontSize >= typography.sectionTitle.fontSize;

  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SIZE / fontSize : undefined}
      {...textProps}
      style={[typography[variant], colorStyles[color], align && alignmentStyles[align], style]}
    />
  );
}

const alignmentStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
