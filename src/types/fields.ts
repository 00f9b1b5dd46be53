import { z } from 'zod';

/** Record ids are unique across all collections of a case. */
export const idSchema = z.string();
export const idListSchema = z.array(idSchema);

/** A calendar date, `yyyy-MM-dd`, with no time zone. */
export const calendarDateSchema = z.iso.date();

/** An instant in UTC, as `Date.toISOString` formats it. */
export const timestampSchema = z.iso.datetime();

/** In ascending order of protection. */
export const confidentialitySchema = z.enum(['none', 'confidential', 'attorneysEyesOnly']);
export type Confidentiality = z.infer<typeof confidentialitySchema>;

export const partySchema = z.enum(['plaintiff', 'defendant']);
export type Party = z.infer<typeof partySchema>;

/** A flag that is not open and has text is resolved. One that is not open and has no text is absent. */
export const flagSchema = z.object({ open: z.boolean(), text: z.string() });
