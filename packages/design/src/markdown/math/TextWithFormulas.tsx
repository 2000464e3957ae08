import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FormulaSpan, Span } from '../parsing/nodes';
import { SpanText, type SpanTextProps } from '../SpanText';
import { DisplayFormula } from './DisplayFormula';
import { FormulaImage, usePointsPerEx } from './FormulaImage';
import { useTypesetter } from './useTypesetter';

/** In points: the width of a list item's text on the narrowest phone. */
const MAX_INLINE_WIDTH = 230;
/** In `ex`: a taller formula would overlap the neighbouring lines. */
const MAX_INLINE_HEIGHT = 3.8;

/** Splits `spans` into runs of text and the formulas that take a line between them. */
function splitAtFormulas(
  spans: Span[],
  needsOwnLine: (span: FormulaSpan) => boolean,
): (Span[] | FormulaSpan)[] {
  const parts: (Span[] | FormulaSpan)[] = [];
  for (const span of spans) {
    const lastPart = parts.at(-1);
    if (span.type === 'formula' && needsOwnLine(span)) {
      parts.push(span);
    } else if (Array.isArray(lastPart)) {
      lastPart.push(span);
    } else if (span.type !== 'text') {
      parts.push([span]);
    } else if (span.text.trim()) {
      parts.push([{ ...span, text: span.text.trimStart() }]);
    }
  }
  return parts;
}

/** A view inside text can neither wrap nor scroll, so a large formula moves to its own line. */
export function TextWithFormulas({ spans, style, ...textProps }: SpanTextProps): ReactNode {
  const typeset = useTypesetter();
  const pointsPerEx = usePointsPerEx(textProps.variant);

  function needsOwnLine({ tex, isDisplay }: FormulaSpan): boolean {
    if (isDisplay) {
      return true;
    }
    const { width = 0, height = 0 } = typeset?.(tex, false) ?? {};
    return width * pointsPerEx > MAX_INLINE_WIDTH || height > MAX_INLINE_HEIGHT;
  }

  function renderFormula({ tex }: FormulaSpan): ReactNode {
    const formula = typeset?.(tex, false);
    if (!formula) {
      return null;
    }
    return (
      <FormulaImage
        isInline
        formula={formula}
        tex={tex}
        pointsPerEx={pointsPerEx}
        color={textProps.color}
      />
    );
  }

  return (
    <View style={style}>
      {splitAtFormulas(spans, needsOwnLine).map((part, index) =>
        Array.isArray(part) ? (
          <SpanText key={index} spans={part} renderFormula={renderFormula} {...textProps} />
        ) : (
          <DisplayFormula key={index} tex={part.tex} />
        ),
      )}
    </View>
  );
}
