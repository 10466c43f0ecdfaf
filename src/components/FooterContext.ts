import { createContext } from 'react';

/** True inside the footer of a screen or sheet, which stays in view while the content scrolls. */
export const FooterContext = createContext(false);
