import type { PickerSource } from '../../../components/inputs/PickerSheet';
import { isConfidential } from '../../../rules/confidentiality';
import { formatPageSpan, searchTranscripts } from '../../../rules/transcripts/transcriptLookup';
import type { Transcript } from '../../../types/transcript';
import { formatCalendarDate } from '../../../utils/calendarDates';
import { joinFacts } from '../../../utils/text';

export const TRANSCRIPT_SOURCE: Omit<PickerSource<Transcript>, 'items'> = {
  pluralNoun: 'transcripts',
  describeItem: (transcript) => ({
    title: transcript.name,
    facts: joinFacts([transcript.date && formatCalendarDate(transcript.date), formatPageSpan(transcript)]),
    tile: isConfidential(transcript)
      ? { icon: 'lock-closed', tone: 'confidential' }
      : { icon: 'book-outline' },
  }),
  searchItems: searchTranscripts,
};
