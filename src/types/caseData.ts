import { z } from 'zod';
import { boardItemSchema } from './boardItem';
import { clipSchema } from './clip';
import { designationSchema } from './designation';
import { deletedExhibitSchema, exhibitSchema } from './exhibit';
import { calendarDateSchema, idSchema, partySchema, timestampSchema } from './fields';
import { issueSchema } from './issue';
import { numberSeriesSchema } from './numberSeries';
import { paperLayoutSchema } from './paperLayout';
import { timelineEventSchema } from './timelineEvent';
import { transcriptSchema } from './transcript';
import { clockEntrySchema } from './trialClock';
import { courtDaySchema, recordEntrySchema } from './trialRecord';
import { trialStepSchema } from './trialStep';
import { witnessSchema } from './witness';

/** The version of stored cases and backups. Data with a higher version is refused. */
export const FORMAT_VERSION = 1;

export const caseDetailsSchema = z.object({
  /** Used in storage keys and as a directory name, so it must hold no separator. */
  id: idSchema.regex(/^[\w-]+$/),
  name: z.string(),
  matterNo: z.string(),
  court: z.string(),
  trialDate: calendarDateSchema.nullable(),
  docketNumber: z.string(),
  plaintiffs: z.string(),
  defendants: z.string(),
  judge: z.string(),
  ourSide: partySchema.nullable(),
  defaultPrefix: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The case has changed since its last backup when `updatedAt` is later than this. */
  lastBackupAt: timestampSchema.nullable(),
});
export type CaseDetails = z.infer<typeof caseDetailsSchema>;

export const caseCollectionsSchema = z.object({
  issues: z.array(issueSchema),
  numberSeries: z.array(numberSeriesSchema),
  exhibits: z.array(exhibitSchema),
  witnesses: z.array(witnessSchema),
  clips: z.array(clipSchema),
  transcripts: z.array(transcriptSchema),
  designations: z.array(designationSchema),
  events: z.array(timelineEventSchema),
  steps: z.array(trialStepSchema),
  boardItems: z.array(boardItemSchema),
  recordEntries: z.array(recordEntrySchema),
  courtDays: z.array(courtDaySchema),
  clockEntries: z.array(clockEntrySchema),
  paperLayouts: z.array(paperLayoutSchema),
  deletedExhibits: z.array(deletedExhibitSchema),
});
type CaseCollections = z.infer<typeof caseCollectionsSchema>;

/** Fills in the collections that a stored head or a backup may omit. The absence of any other is damage. */
export const optionalCollectionsSchema = z.looseObject({ deletedExhibits: z.unknown().default([]) });

export const collectionNameSchema = caseCollectionsSchema.keyof();
export const COLLECTION_NAMES = collectionNameSchema.options;
export type CollectionName = keyof CaseCollections;
export type CaseRecord<Name extends CollectionName = CollectionName> = CaseCollections[Name][number];

export const caseDataSchema = caseCollectionsSchema.extend({ details: caseDetailsSchema });

/** One whole case. It is immutable: an edit returns a new value that shares every unchanged record. */
export type CaseData = z.infer<typeof caseDataSchema>;
