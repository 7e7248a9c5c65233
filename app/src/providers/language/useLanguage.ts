import { use } from 'react';
import { LanguageContext } from './LanguageProvider';

export const useLanguage = () => use(LanguageContext);
