import type { Language } from '@shared/enums';

import type { Phrasebook } from '../phrasebook';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { pt } from './pt';
import { zh } from './zh';

export const phrasebooks: Record<Language, Phrasebook> = { en, ar, fr, es, pt, de, hi, zh };
