import * as v from '@badrap/valita';

import { isCalendarDate } from './entryRow';

/** YYYY-MM-DD, by the database's rule. */
export const entryDateSchema = v.string().assert(isCalendarDate);
