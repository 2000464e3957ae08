import { createContext } from 'react';

/**
 * False while the enclosing overlay is still opening. Android ignores a request for the keyboard
 * until the overlay's window has focus, so `autoFocus` waits for this.
 */
export const WindowFocusContext = createContext(true);
