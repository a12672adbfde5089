import { z } from 'zod';

export const activity = z
  .object({
    id: z.guid(),
    companyId: z.guid(),
    name: z.string(),
    durationMin: z.int(),
    defaultBoatIds: z.array(z.guid()),
    meetingPoint: z.string(),
    retired: z.boolean(),
  })
  .meta({ id: 'Activity' });

export const activities = z.array(activity);
