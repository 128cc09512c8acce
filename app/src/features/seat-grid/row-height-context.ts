import { createContext } from 'react';
import { ROW_HEIGHT } from './grid-layout';

/** The `rowHeight` of the enclosing grid's layout. */
export const RowHeightContext = createContext(ROW_HEIGHT);
