import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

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
  renderFormula?: (span: FormulaSpan) => ReactNode;
}

function getFontFamily(span: TextSpan, baseFontFamily: string): string {
  const isBold = span.isBold ?? baseFontFamily !== fonts.regular;
  if (span.isItalic) {
    return isBold ? fonts.semiBoldItalic : fonts.italic;
  }
  return span.isBold ? fonts.semiBold : baseFontFamily;
}

/** Draws spans as one text view. */
export function SpanText({
  spans,
  variant = 'body',
  color,
  alignment = 'left',
  role,
  renderFormula,
}: SpanTextProps): ReactNode {
  const styles = useStyles();
  const { onLinkPress, renderCitation } = useMarkdownHandlers();

  function renderSpan(span: Span): ReactNode {
    if (span.type === 'formula') {
      return renderFormula?.(span) ?? span.tex;
    }
    if (span.type === 'citation') {
      return renderCitation ? renderCitation(span.citationNumber) : `[${span.citationNumber}]`;
    }

    const { text, isBold, isItalic, isStrikethrough, isCode, url } = span;
    if (!isBold && !isItalic && !isStrikethrough && !isCode && !url) {
      return text;
    }

    const openLink = url && onLinkPress ? () => onLinkPress(url) : undefined;
    return (
      <NativeText
        role={openLink && 'link'}
        onPress={openLink}
        style={[
          { fontFamily: getFontFamily(span, typography[variant].fontFamily) },
          isCode && [styles.code, { fontSize: typography[variant].fontSize - 2 }],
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
      style={isRightToLeft(spans) ? styles.rightToLeft : { textAlign: alignment }}
    >
      {spans.map((span, index) => (
        <Fragment key={index}>{renderSpan(span)}</Fragment>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  code: {
    fontFamily: fonts.mono,
    fontVariant: typography.code.fontVariant,
    backgroundColor: tints.neutral,
  },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  strikethrough: { textDecorationLine: 'line-through' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
}));
