export interface TextFormat {
  isBold?: boolean;
  isItalic?: boolean;
  isStrikethrough?: boolean;
  isCode?: boolean;
  /** Set only for http, https and mailto links. */
  url?: string;
}

export type TextSpan = { type: 'text'; text: string } & TextFormat;
export interface FormulaSpan {
  type: 'formula';
  tex: string;
  isDisplay: boolean;
}
export type Span = TextSpan | FormulaSpan | { type: 'citation'; citationNumber: number };

export type ColumnAlignment = 'left' | 'center' | 'right';

export interface TableNode {
  type: 'table';
  alignments: ColumnAlignment[];
  /** The first row is the header. */
  rows: Span[][][];
}

/** Lists have no node of their own, so that each item of a long list is parsed only once. */
export interface ListItemNode {
  type: 'listItem';
  /** `null` in a bulleted list. */
  ordinal: number | null;
  /** `null` unless the item is a task. */
  isChecked: boolean | null;
  children: Block[];
}

export type Block =
  | { type: 'paragraph'; spans: Span[] }
  | { type: 'heading'; level: number; spans: Span[] }
  | { type: 'code'; language: string; code: string }
  | { type: 'formula'; tex: string }
  | { type: 'pendingFormula' }
  | { type: 'quote'; children: Block[] }
  | { type: 'divider' }
  | ListItemNode
  | TableNode;
