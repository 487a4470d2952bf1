import { ar } from './ar';
import { en } from './en';

export const locales = { en, ar };
