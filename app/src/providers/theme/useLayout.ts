import { use } from 'react';
import { LayoutContext } from './ThemeProvider';

export const useLayout = () => use(LayoutContext);
