export { Markdown, type MarkdownProps } from './Markdown';
export { convertToPlainText } from './text/convertToPlainText';
export { removeCitations } from './text/removeCitations';
export { segmentMarkdown, type MarkdownSegment } from './text/segmentMarkdown';
