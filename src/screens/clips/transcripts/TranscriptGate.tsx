import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { DetailHeader } from '../../../components/DetailHeader';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { usePalette } from '../../../components/theme';
import { findRecord } from '../../../rules/records';
import { useCaseData } from '../../../stores/StoreProvider';
import { useTranscriptPages } from '../../../stores/useTranscriptPages';
import type { Transcript, TranscriptPage } from '../../../types/transcript';
import { DeletedRecordScreen } from '../../forms/DeletedRecordScreen';

export interface LoadedTranscript {
  transcript: Transcript;
  pages: readonly TranscriptPage[];
}

interface TranscriptGateProps {
  transcriptId: string;
  children: (loadedTranscript: LoadedTranscript) => ReactNode;
}

/** Shows a screen's loading and error states until its transcript's pages are available. */
export function TranscriptGate({ transcriptId, children }: TranscriptGateProps) {
  const navigation = useNavigation();
  const palette = usePalette();
  const transcript = useCaseData((caseData) => findRecord(caseData.transcripts, transcriptId));
  const { pages, errorMessage } = useTranscriptPages(transcript);

  if (!transcript) return <DeletedRecordScreen noun="transcript" onBack={navigation.goBack} />;
  if (pages) return children({ transcript, pages });
  return (
    <Screen>
      <DetailHeader title={transcript.name} onBack={navigation.goBack} />
      {errorMessage ? (
        <EmptyState icon="warning-outline" message="This transcript can’t be opened." detail={errorMessage} />
      ) : (
        <ActivityIndicator aria-label="Loading transcript" color={palette.tealText} style={styles.spinner} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
