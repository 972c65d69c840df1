import { createContext } from 'react';

/** Holds the enclosing MapCanvas's `visibleRegion`, its `size` and `focusRegion(region)`. */
export const MapContext = createContext(null);
