import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Inline } from '../../../components/Inline';
import { Sheet } from '../../../components/Sheet';
import { useSheetActions } from '../../../components/useSheetActions';
import { formatCite, formatCiteRange } from '../../../rules/cites/cites';
import { getSourceName, isTranscript, type CiteLink } from '../../../rules/trial/citeLinks';
import type { AppNavigation } from '../../../types/navigation';
import { CiteSourceChoices } from './CiteSourceChoices';
import { SpokenCite } from './SpokenCite';
import { TranscriptPassage } from './TranscriptPassage';

interface CiteSheetProps {
  link: CiteLink;
  onHidden: () => void;
}

export function CiteSheet({ link, onHidden }: CiteSheetProps) {
  const navigation = useNavigation<AppNavigation>();
  const [source, setSource] = useState(link.source);
  const { closeSheet, sheetProps } = useSheetActions(onHidden);
  const transcript = source && isTranscript(source) ? source : null;
  const openReader = (transcriptId: string) =>
    closeSheet(() =>
      navigation.navigate('TranscriptReader', { transcriptId, cite: formatCiteRange(link.range) }),
    );

  return (
    <Sheet
      {...sheetProps}
      title={formatCite(source ? getSourceName(source) : '', link.range)}
      variant={transcript ? 'list' : 'content'}
      footer={
        source && (
          <Inline>
            {transcript && (
              <Button
                label="Open in transcript"
                icon="book-outline"
                variant="outline"
                size="small"
                onPress={() => openReader(transcript.id)}
              />
            )}
            {!link.source && (
              <Button label="Choose another" variant="ghost" size="small" onPress={() => setSource(null)} />
            )}
          </Inline>
        )
      }
    >
      {!source && <CiteSourceChoices candidates={link.candidates} onChoose={setSource} />}
      {transcript && <TranscriptPassage transcript={transcript} range={link.range} />}
      {source && !isTranscript(source) && (
        <>
          <SpokenCite source={source} range={source} />
          <AppText variant="large">{source.text}</AppText>
          <AppText variant="detail" color="muted">
            This is the clip’s own text. Import the transcript to see the lines around it.
          </AppText>
        </>
      )}
    </Sheet>
  );
}
