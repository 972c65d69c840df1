import { createContext } from 'react';
import { maxFontScales } from '../styles';

/** The most that the system's text size enlarges a `Text` below the provider. */
export const MaxFontScaleContext = createContext(maxFontScales.content);
