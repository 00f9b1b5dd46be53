import { z } from 'zod';
import { idSchema } from './fields';

/** The numbering style of one prefix. A prefix with no series uses unpadded numbers from 1. */
export const numberSeriesSchema = z.object({
  id: idSchema,
  prefix: z.string(),
  /** After Z, `letters` continues AA, AB and `repeatedLetters` continues AA, BB. */
  style: z.enum(['numbers', 'letters', 'repeatedLetters']),
  /** Minimum digit count: 3 formats number 7 as 007. */
  padding: z.number(),
  firstNumber: z.number(),
});
export type NumberSeries = z.infer<typeof numberSeriesSchema>;

export const exhibitNumberSchema = z.object({
  /** Upper case, without the separator: "PX". */
  prefix: z.string(),
  /** The ordinal in the series. In a lettered series A is 1. */
  number: z.number(),
  /** The sub-exhibit part: "", "A" or ".1". */
  suffix: z.string(),
  /** The number as displayed and stamped, in its series' style: "PX-012A". */
  label: z.string(),
});
export type ExhibitNumber = z.infer<typeof exhibitNumberSchema>;
