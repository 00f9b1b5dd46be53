import { z } from 'zod';
import { calendarDateSchema, idListSchema, idSchema } from './fields';

export const timelineEventSchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  precision: z.enum(['day', 'month', 'year']),
  title: z.string(),
  description: z.string(),
  issueIds: idListSchema,
  exhibitIds: idListSchema,
  clipIds: idListSchema,
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

export const TIMELINE_EVENT_DEFAULTS: Omit<TimelineEvent, 'id' | 'date'> = {
  precision: 'day',
  title: '',
  description: '',
  issueIds: [],
  exhibitIds: [],
  clipIds: [],
};
