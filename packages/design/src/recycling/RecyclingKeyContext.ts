import { createContext } from 'react';

/** Identifies the content that a recycled subtree shows. Its state is reset when this changes. */
export const RecyclingKeyContext = createContext<string | undefined>(undefined);
