import { createContext } from 'react';

/** Reports the start and end of a drag on a chart, so that a surrounding pager does not swipe too. */
export const ChartDragContext = createContext<((isDragging: boolean) => void) | null>(null);
