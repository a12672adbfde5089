import { z } from 'zod';
import { id, ids } from '../fields.js';

export const guestsToTellFilter = z.object({ changeId: id.optional(), departureId: id.optional() });

export const told = z.object({ told: z.boolean('Must be true or false') });

export const readNotices = z.object({ ids: ids(100) });
