import { useEffect, useState } from 'react';

import type { TypesetFormula } from './typesetFormula';

type Typesetter = (tex: string, isDisplay: boolean) => TypesetFormula | null;

let loadedTypesetter: Typesetter | null = null;

async function loadTypesetter(): Promise<Typesetter> {
  loadedTypesetter = (await import('./typesetFormula')).typesetFormula;
  return loadedTypesetter;
}

/** Returns `null` until MathJax is loaded. It is large, so it is evaluated on first use. */
export function useTypesetter(): Typesetter | null {
  const [typesetter, setTypesetter] = useState(() => loadedTypesetter);

  useEffect(() => {
    if (!typesetter) {
      void loadTypesetter().then((loaded) => setTypesetter(() => loaded));
    }
  }, [typesetter]);

  return typesetter;
}
