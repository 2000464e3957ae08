import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { Text } from '../content/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import type { ColorName } from '../theme/themes';
import { fonts, typography, type TextVariant } from '../theme/typography';
import { useMarkdownHandlers } from './MarkdownHandlers';
import type { ColumnAlignment, FormulaSpan, Span, TextSpan } from './parsing/nodes';
import { isRightToLeft } from './textDirection';

export interface SpanTextProps {
  spans: Span[];
  variant?: TextVariant;
  color?: ColorName;
  alignment?: ColumnAlignment;
  role?: 'heading';
  style?: StyleProp<ViewStyle>;
  renderFormula?: (span: FormulaSpan) => ReactNode;
}

/** Scripts that Inter lacks. Their fallback font does not inherit the weight of an Inter face. */
const FALLBACK_SCRIPT = /[\u0530-\u1cff\u2e80-\ud7af\ufb1d-\ufdff]/;
const SYSTEM_BOLD_FONT: TextStyle = { fontFamily: 'System', fontWeight: '700' };

/** Returns `undefined` if the span has the font of the text around it. */
function getFontStyle(span: TextSpan, variant: TextVariant): TextStyle | undefined {
  const isBold = span.isBold ?? typography[variant].fontFamily !== fonts.regular;
  if (span.isCode) {
    const { fontFamily, fontVariant } = typography.code;
    return { fontFamily, fontVariant, fontSize: typography[variant].fontSize - 2 };
  }
  if (isBold && FALLBACK_SCRIPT.test(span.text)) {
    return SYSTEM_BOLD_FONT;
  }
  if (span.isItalic) {
    return { fontFamily: isBold ? fonts.semiBoldItalic : fonts.italic };
  }
  return span.isBold ? { fontFamily: fonts.semiBold } : undefined;
}

/** Draws spans as one text view. */
export function SpanText({
  spans,
  variant = 'body',
  color,
  alignment = 'left',
  role,
  style,
  renderFormula,
}: SpanTextProps): ReactNode {
  const styles = useStyles();
  const { onLinkPress, renderCitation } = useMarkdownHandlers();
  const directionStyle = isRightToLeft(spans) && styles.rightToLeft;

  function renderSpan(span: Span, index: number): ReactNode {
    if (span.type === 'formula') {
      return <Fragment key={index}>{renderFormula?.(span) ?? span.tex}</Fragment>;
    }
    if (span.type === 'citation') {
      return renderCitation ? (
        <Fragment key={index}>{renderCitation(span.citationNumber)}</Fragment>
      ) : (
        `[${span.citationNumber}]`
      );
    }

    const { text, isStrikethrough, isCode, url } = span;
    const fontStyle = getFontStyle(span, variant);
    if (!fontStyle && !isStrikethrough && !url) {
      return text;
    }

    const openLink = url && onLinkPress ? () => onLinkPress(url) : undefined;
    return (
      <NativeText
        key={index}
        role={openLink && 'link'}
        onPress={openLink}
        style={[
          fontStyle,
          isCode && styles.code,
          url !== undefined && styles.link,
          isStrikethrough && styles.strikethrough,
        ]}
      >
        {text}
      </NativeText>
    );
  }

  return (
    <Text
      role={role}
      variant={variant}
      color={color}
      align={alignment}
      style={[directionStyle, style]}
    >
      {spans.map(renderSpan)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  code: { backgroundColor: tints.neutral },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  strikethrough: { textDecorationLine: 'line-through' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
}));
