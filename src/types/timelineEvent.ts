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
  /** Set when a confidential source is deleted. It keeps the record withheld until its text is edited. */
  hasDeletedConfidentialSource: z.boolean().optional(),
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
