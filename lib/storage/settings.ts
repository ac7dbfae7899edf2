import * as z from 'zod';
import { LANGUAGES } from '../i18n/languages';
import { createSetting } from './collection';

export const THEMES = ['system', 'light', 'dark'] as const;

export const themeSetting = createSetting('theme', z.enum(THEMES), 'system');
export const languageSetting = createSetting('language', z.enum(['system', ...LANGUAGES]), 'system');
