import { memo, type ReactNode } from 'react';

import { TextWithFormulas } from './math/TextWithFormulas';
import { SpanText, type SpanTextProps } from './SpanText';

/** The content of a paragraph, heading or table cell. Only one with a formula loads MathJax. */
export const RichText = memo(function RichText(props: SpanTextProps): ReactNode {
  const hasFormula = props.spans.some((span) => span.type === 'formula');
  return hasFormula ? <TextWithFormulas {...props} /> : <SpanText {...props} />;
});
