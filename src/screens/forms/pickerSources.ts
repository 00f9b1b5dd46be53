import type { PickerSource } from '../../components/inputs/PickerSheet';
import { EXHIBIT_STATUS_LABELS, WITNESS_SIDE_LABELS } from '../../constants/labels';
import { formatCite } from '../../rules/cites/cites';
import { searchClips } from '../../rules/clips/clips';
import { getConfidentialityLabel, isConfidential } from '../../rules/confidentiality';
import { formatBatesRange } from '../../rules/exhibits/bates';
import { searchExhibits } from '../../rules/exhibits/exhibitSearch';
import { formatPageSpan, searchTranscripts } from '../../rules/transcripts/transcriptLookup';
import type { Clip } from '../../types/clip';
import type { Exhibit } from '../../types/exhibit';
import type { Transcript } from '../../types/transcript';
import type { Witness } from '../../types/witness';
import { formatCalendarDate } from '../../utils/calendarDates';
import { joinFacts } from '../../utils/text';
import { createTextSearch } from '../../utils/textSearch';

export const EXHIBIT_SOURCE: Omit<PickerSource<Exhibit>, 'items'> = {
  pluralNoun: 'exhibits',
  describeItem: (exhibit) => ({
    title: exhibit.title,
    facts: joinFacts([
      EXHIBIT_STATUS_LABELS[exhibit.status],
      getConfidentialityLabel(exhibit),
      formatBatesRange(exhibit),
    ]),
    tile: { text: exhibit.label, tone: isConfidential(exhibit) ? 'confidential' : 'teal' },
  }),
  searchItems: searchExhibits,
};

export const CLIP_SOURCE: Omit<PickerSource<Clip>, 'items'> = {
  pluralNoun: 'clips',
  describeItem: (clip) => ({
    title: formatCite(clip.source, clip),
    facts: clip.text,
    tile: isConfidential(clip)
      ? { icon: 'lock-closed', tone: 'confidential' }
      : { icon: 'chatbox-ellipses-outline' },
  }),
  searchItems: searchClips,
};

export const WITNESS_SOURCE: Omit<PickerSource<Witness>, 'items'> = {
  pluralNoun: 'witnesses',
  describeItem: (witness) => ({
    title: witness.name,
    facts: joinFacts([witness.role, WITNESS_SIDE_LABELS[witness.side]]),
    tile: { icon: 'person-outline' },
  }),
  searchItems: createTextSearch((witness) => [witness.name, witness.role]),
};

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
