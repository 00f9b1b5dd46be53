import { parseCiteRange } from '../../../rules/cites/citeParsing';
import type { ScreenProps } from '../../../types/navigation';
import { TranscriptGate } from '../transcripts/TranscriptGate';
import { TranscriptReader } from './TranscriptReader';

export function TranscriptReaderScreen({ route }: ScreenProps<'TranscriptReader'>) {
  const { transcriptId, cite = '' } = route.params;
  return (
    <TranscriptGate transcriptId={transcriptId}>
      {(loaded) => (
        <TranscriptReader key={`${transcriptId} ${cite}`} {...loaded} initialTarget={parseCiteRange(cite)} />
      )}
    </TranscriptGate>
  );
}
