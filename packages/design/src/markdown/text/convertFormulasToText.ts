import createMarkdownIt from 'markdown-it';

import { tokenizeInlineFormula } from '../parsing/formulaRules';

const formulaTokenizer = createMarkdownIt('zero');
formulaTokenizer.inline.ruler.push('formula', tokenizeInlineFormula);

/** A formula that has a TeX command, and an ellipsis in place of its closing delimiter. */
const TRUNCATED_FORMULA = /(\$+|\\[([])[^$]*\\[a-z][^$]*…$/i;
const LAYOUT_COMMAND =
  /\\(left|right|text\w*|math\w+|operatorname|displaystyle|boxed)\b|\\(begin|end)\{.*?\}|\\!/g;
const SPACING_COMMAND = /\\([ ,:;\\]|q?quad\b)|&/g;
const FRACTION = /\\[dt]?frac\{((?:[^{}]|\{[^{}]*\})*)\}\{((?:[^{}]|\{[^{}]*\})*)\}/g;
const SCRIPT_OR_ROOT = /([_^]|\\sqrt)\{([^{}]*)\}/g;
/** A number, letter or command, with an optional subscript or exponent. */
const SINGLE_TERM = /^([\d.]+|[a-z]|\\[a-z]+)([_^]\w)?$/i;
const COMMAND_OR_BRACE = /\\([a-z]+|.)|[{}]/gi;

const SYMBOLS_BY_COMMAND = new Map([
  ['cdot', '·'],
  ['cdots', '…'],
  ['circ', '∘'],
  ['dots', '…'],
  ['infty', '∞'],
  ['ldots', '…'],
  ['neq', '≠'],
  ['partial', '∂'],
  ['sqrt', '√'],
  ['to', '→'],
]);

/** Most TeX symbols, such as `\alpha` and `\approx`, have the name of their HTML entity. */
function getSymbol(commandName: string): string {
  const entity = `&${commandName};`;
  const symbol = SYMBOLS_BY_COMMAND.get(commandName) ?? formulaTokenizer.utils.unescapeAll(entity);
  return symbol === entity ? commandName : symbol;
}

function formatOperand(tex: string): string {
  return SINGLE_TERM.test(tex) ? `{${tex}}` : `(${tex})`;
}

function convertTexToText(tex: string): string {
  return tex
    .replace(LAYOUT_COMMAND, '')
    .replace(SPACING_COMMAND, ' ')
    .replace(
      FRACTION,
      (_match, numerator: string, denominator: string) =>
        `${formatOperand(numerator)}/${formatOperand(denominator)}`,
    )
    .replace(
      SCRIPT_OR_ROOT,
      (_match, operator: string, operand: string) => operator + formatOperand(operand),
    )
    .replace(COMMAND_OR_BRACE, (_match, commandName?: string) =>
      commandName ? getSymbol(commandName) : '',
    );
}

/** Writes the TeX formulas of a one-line `preview` with Unicode symbols. Other text is unchanged. */
export function convertFormulasToText(preview: string): string {
  const tokens = formulaTokenizer.parseInline(preview, {})[0]?.children ?? [];
  return tokens
    .map(({ type, content }) =>
      type === 'text' ? content.replace(TRUNCATED_FORMULA, '…') : convertTexToText(content),
    )
    .join('');
}
