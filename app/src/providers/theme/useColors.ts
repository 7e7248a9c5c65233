import { use } from 'react';
import { ColorsContext } from './ThemeProvider';

export const useColors = () => use(ColorsContext);
