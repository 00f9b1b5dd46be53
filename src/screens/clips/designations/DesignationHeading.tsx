import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfidentialityBadge } from '../../../components/ConfidentialityBadge';
import { Inline } from '../../../components/Inline';
import type { AppNavigation } from '../../../types/navigation';
import type { Transcript } from '../../../types/transcript';

interface DesignationHeadingProps {
  transcript: Transcript;
}

export function DesignationHeading({ transcript }: DesignationHeadingProps) {
  const navigation = useNavigation<AppNavigation>();
  return (
    <Inline style={styles.heading}>
      <Inline style={styles.title}>
        <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
          {transcript.name}
        </AppText>
        <ConfidentialityBadge level={transcript.confidentiality} />
      </Inline>
      <Button
        label="Read-in script"
        accessibleName={`Read-in script of ${transcript.name}`}
        icon="mic-outline"
        variant="ghost"
        size="small"
        onPress={() => navigation.navigate('ReadInScript', { transcriptId: transcript.id })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
});
