import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/braket/BraketConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import 'mathjax-full/js/input/tex/gensymb/GensymbConfiguration.js';
import 'mathjax-full/js/input/tex/mathtools/MathtoolsConfiguration.js';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js';
import 'mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

/** Dimensions are in `ex`, the height of a lowercase letter in the surrounding text. */
export interface TypesetFormula {
  svg: string;
  width: number;
  height: number;
  /** The distance from the baseline down to the formula's lower edge. */
  depth: number;
}

const MAX_CACHE_SIZE = 300;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const texInput = new TeX({
  packages: [
    'base',
    'ams',
    'boldsymbol',
    'braket',
    'cancel',
    'configmacros',
    'gensymb',
    'mathtools',
    'mhchem',
    'textmacros',
  ],
  // Colours are ignored, because a model cannot know which ones are readable in the theme.
  macros: { color: ['', 1], textcolor: ['{#2}', 2], bm: ['\\boldsymbol{#1}', 1] },
  formatError: (_input: unknown, error: Error) => {
    throw error;
  },
});
const mathDocument = mathjax.document('', {
  InputJax: texInput,
  OutputJax: new SVG({ fontCache: 'none' }),
});
const formulaCache = new Map<string, TypesetFormula | null>();

/** Inlines the rules that MathJax keeps in a style sheet, and removes browser-only attributes. */
function createStandaloneSvg(element: LiteElement): string {
  return adaptor
    .serializeXML(element)
    .replace(/ data-(line|frame)="[^"]*"/g, ' stroke-width="70" fill="none"')
    .replace(/ (data-[\w-]+|class|style|role|focusable)="[^"]*"/g, '');
}

/** `\tag` and `multline` produce an SVG of 100% width, which has no size inside a scroll view. */
function replaceFullWidthLayout(tex: string): string {
  return tex
    .replace(/\\tag\*?\{([^{}]*)\}/g, '\\qquad\\text{($1)}')
    .replace(/\{multline\*?\}/g, '{gather}');
}

function convertTex(tex: string, isDisplay: boolean): TypesetFormula | null {
  try {
    texInput.reset();
    const container = mathDocument.convert(replaceFullWidthLayout(tex), {
      display: isDisplay,
    }) as LiteElement;
    const element = adaptor.firstChild(container) as LiteElement;
    return {
      svg: createStandaloneSvg(element),
      width: parseFloat(String(adaptor.getAttribute(element, 'width'))),
      height: parseFloat(String(adaptor.getAttribute(element, 'height'))),
      depth: -parseFloat(adaptor.getStyle(element, 'vertical-align')),
    };
  } catch {
    return null;
  }
}

/** Returns the SVG for `tex`, or `null` if it is not valid TeX. */
export function typesetFormula(tex: string, isDisplay: boolean): TypesetFormula | null {
  const cacheKey = `${String(isDisplay)}:${tex}`;
  let formula = formulaCache.get(cacheKey);
  if (formula === undefined) {
    if (formulaCache.size >= MAX_CACHE_SIZE) {
      formulaCache.clear();
    }
    formula = convertTex(tex, isDisplay);
    formulaCache.set(cacheKey, formula);
  }
  return formula;
}
