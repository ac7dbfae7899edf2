import { createContext, useContext } from 'react';
import { palettes, type Colors } from './colors';

export const ColorsContext = createContext(palettes.light);

export const useColors = (): Colors => useContext(ColorsContext);
