export { Markdown, type MarkdownProps } from './Markdown';
export { convertFormulasToText } from './text/convertFormulasToText';
export { convertToPlainText } from './text/convertToPlainText';
export { mayHaveFormula } from './text/mayHaveFormula';
export { removeCitations } from './text/removeCitations';
export { segmentMarkdown, type MarkdownSegment } from './text/segmentMarkdown';
