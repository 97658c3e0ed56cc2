import { backupAndSync, importing } from './data';
import { firstDay, settings, trouble } from './diary';
import { groups } from './groups';
import { foodTest, sampleDiary } from './premium';

/** Every screen and sheet that a browser can reach, in legs that each start from a new diary. The longest come first. */
export const TOUR = { backupAndSync, sampleDiary, groups, firstDay, foodTest, settings, importing, trouble };
