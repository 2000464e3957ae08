import { createContext, useContext, type ReactNode } from 'react';

export interface MarkdownHandlers {
  /** Receives only http, https and mailto addresses. Without it, links are not controls. */
  onLinkPress?: (url: string) => void;
  /** Without it, code blocks have no Copy button. */
  onCopyCode?: (code: string) => void;
  /** Returns the inline element for `[^n]`. Without it, a citation is shown as `[n]`. */
  renderCitation?: (citationNumber: number) => ReactNode;
  /** Receives presses on code, tables and formulas. Inside a pressable, they need it to scroll. */
  onScrollerPress?: () => void;
}

export const MarkdownHandlersContext = createContext<MarkdownHandlers>({});

export function useMarkdownHandlers(): MarkdownHandlers {
  return useContext(MarkdownHandlersContext);
}
