import * as z from 'zod';
import { createSetting } from './collection';

export const diffWrapSetting = createSetting('diffWrap', z.boolean(), true);
/** Takes effect only while the window is wide enough for two columns. */
export const diffSplitSetting = createSetting('diffSplit', z.boolean(), false);
