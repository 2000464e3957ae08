/** The delimiters of `formulaRules`. No digit follows a closing `$`, so `$5` does not match. */
const FORMULA_DELIMITER = /\$(?!\d)|\\[([]|\\begin\{/;

/** Needs no parse, and so is also true for some texts without a formula, such as `$HOME`. */
export function mayHaveFormula(text: string): boolean {
  return FORMULA_DELIMITER.test(text);
}
