import type { HLJSApi } from 'highlight.js';
import hljs from 'highlight.js/lib/core';
import bash from 'highlight.js/lib/languages/bash';
import c from 'highlight.js/lib/languages/c';
import cpp from 'highlight.js/lib/languages/cpp';
import csharp from 'highlight.js/lib/languages/csharp';
import css from 'highlight.js/lib/languages/css';
import dart from 'highlight.js/lib/languages/dart';
import diff from 'highlight.js/lib/languages/diff';
import dockerfile from 'highlight.js/lib/languages/dockerfile';
import go from 'highlight.js/lib/languages/go';
import graphql from 'highlight.js/lib/languages/graphql';
import ini from 'highlight.js/lib/languages/ini';
import java from 'highlight.js/lib/languages/java';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import kotlin from 'highlight.js/lib/languages/kotlin';
import latex from 'highlight.js/lib/languages/latex';
import lua from 'highlight.js/lib/languages/lua';
import makefile from 'highlight.js/lib/languages/makefile';
import markdown from 'highlight.js/lib/languages/markdown';
import php from 'highlight.js/lib/languages/php';
import powershell from 'highlight.js/lib/languages/powershell';
import python from 'highlight.js/lib/languages/python';
import r from 'highlight.js/lib/languages/r';
import ruby from 'highlight.js/lib/languages/ruby';
import rust from 'highlight.js/lib/languages/rust';
import scala from 'highlight.js/lib/languages/scala';
import shell from 'highlight.js/lib/languages/shell';
import sql from 'highlight.js/lib/languages/sql';
import swift from 'highlight.js/lib/languages/swift';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';

/** Returns the highlighter. Grammars are registered on first use, to keep them out of start-up. */
export function getHighlighter(): HLJSApi {
  if (hljs.listLanguages().length === 0) {
    const grammars = {
      bash,
      c,
      cpp,
      csharp,
      css,
      dart,
      diff,
      dockerfile,
      go,
      graphql,
      ini,
      java,
      javascript,
      json,
      kotlin,
      latex,
      lua,
      makefile,
      markdown,
      php,
      powershell,
      python,
      r,
      ruby,
      rust,
      scala,
      shell,
      sql,
      swift,
      typescript,
      xml,
      yaml,
    };
    for (const [name, grammar] of Object.entries(grammars)) {
      hljs.registerLanguage(name, grammar);
    }
    hljs.registerAliases(['postgres', 'postgresql', 'mysql', 'sqlite'], { languageName: 'sql' });
  }
  return hljs;
}
