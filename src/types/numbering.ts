import { z } from 'zod';
import { idSchema } from './fields';
import { exhibitNumberSchema, numberSeriesSchema } from './numberSeries';

export const numberedExhibitSchema = exhibitNumberSchema.extend({
  id: idSchema,
  formerLabels: z.array(z.string()),
});
export type NumberedExhibit = z.infer<typeof numberedExhibitSchema>;

export const numberingSchema = z.object({
  details: z.object({ defaultPrefix: z.string() }),
  numberSeries: z.array(numberSeriesSchema),
  exhibits: z.array(numberedExhibitSchema),
});

/** The part of a case that decides which exhibit a typed number means. */
export type Numbering = z.infer<typeof numberingSchema>;
