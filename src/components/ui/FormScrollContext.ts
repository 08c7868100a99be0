import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing FormScreen to a field. Null outside a FormScreen. */
export const FormScrollContext = createContext<((fieldView: View) => void) | null>(null);
