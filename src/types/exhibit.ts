import { z } from 'zod';
import {
  calendarDateSchema,
  confidentialitySchema,
  flagSchema,
  idListSchema,
  idSchema,
  partySchema,
  timestampSchema,
} from './fields';
import { numberedExhibitSchema } from './numbering';
import type { ExhibitNumber } from './numberSeries';
import { storedFileSchema } from './storedFile';

const exhibitStatusSchema = z.enum([
  'draft',
  'needsFoundation',
  'ready',
  'admitted',
  'excluded',
  'withdrawn',
]);
export type ExhibitStatus = z.infer<typeof exhibitStatusSchema>;

const attachmentSchema = storedFileSchema.extend({
  originalName: z.string(),
  mimeType: z.string(),
  kind: z.enum(['pdf', 'image', 'other']),
  /** 1 for an image, null for `other`. */
  pageCount: z.number().nullable(),
  /** Set for a PDF. A phone must flatten annotations to display them. */
  hasAnnotations: z.boolean().optional(),
  /** A JPEG copy of an image that browsers or the PDF writer cannot use directly (HEIC, a large PNG). */
  rendition: storedFileSchema.nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const objectionResponseSchema = z.object({ objection: z.string(), response: z.string() });

const custodyEntrySchema = z.object({
  date: calendarDateSchema,
  from: z.string(),
  to: z.string(),
  note: z.string(),
});

export const exhibitNamesSchema = numberedExhibitSchema.extend({
  title: z.string(),
  batesStart: z.string(),
  batesEnd: z.string(),
});

/** The fields by which a text can name an exhibit. */
export type ExhibitNames = z.infer<typeof exhibitNamesSchema>;

export const deletedExhibitSchema = exhibitNamesSchema.extend({
  /** For the key of each number that another exhibit has taken, the records whose notes held it until then. */
  recordIdsByReusedKey: z.record(z.string(), idListSchema).default({}),
});

/** What a case keeps of a deleted confidential exhibit, so that the notes that name it stay withheld. */
export type DeletedExhibit = z.infer<typeof deletedExhibitSchema>;

export const exhibitSchema = exhibitNamesSchema.extend({
  description: z.string(),
  date: calendarDateSchema.nullable(),
  status: exhibitStatusSchema,
  confidentiality: confidentialitySchema,
  source: z.string(),
  custodian: z.string(),
  authNotes: z.string(),
  foundationNotes: z.string(),
  objectionResponses: z.array(objectionResponseSchema),
  custodyEntries: z.array(custodyEntrySchema),
  issueIds: idListSchema,
  flag: flagSchema,
  attachment: attachmentSchema.nullable(),
  /** As typed: "Lee Dep. Ex. 4; Ortiz Ex. 12". */
  depositionNumbers: z.string(),
  neutralDescription: z.string(),
  offeringParty: z.enum([...partySchema.options, 'joint']).nullable(),
  plannedUse: z.enum(['expect', 'may', 'impeachmentOnly']).nullable(),
  sponsorWitnessId: idSchema.nullable(),
  servedObjection: z.string(),
  updatedAt: timestampSchema,
});
export type Exhibit = z.infer<typeof exhibitSchema>;
export type OfferingParty = NonNullable<Exhibit['offeringParty']>;

export const EXHIBIT_DEFAULTS: Omit<Exhibit, 'id' | 'updatedAt' | keyof ExhibitNumber> = {
  title: '',
  description: '',
  date: null,
  status: 'draft',
  confidentiality: 'none',
  batesStart: '',
  batesEnd: '',
  source: '',
  custodian: '',
  authNotes: '',
  foundationNotes: '',
  objectionResponses: [],
  custodyEntries: [],
  issueIds: [],
  flag: { open: false, text: '' },
  attachment: null,
  formerLabels: [],
  depositionNumbers: '',
  neutralDescription: '',
  offeringParty: null,
  plannedUse: null,
  sponsorWitnessId: null,
  servedObjection: '',
};
