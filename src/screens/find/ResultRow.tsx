import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { defineStyles } from '../../components/theme';
import { Tile } from '../../components/Tile';
import type { AppNavigation } from '../../types/navigation';
import type { ResultContent } from './resultSections';

interface ResultRowProps {
  getContent: () => ResultContent;
}

export const ResultRow = memo(function ResultRow({ getContent }: ResultRowProps) {
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const { title, facts, tile, fieldLabel, snippet, openResult } = getContent();
  const hasContext = snippet !== undefined && snippet.before + snippet.match + snippet.after !== title;
  return (
    <Row
      title={title}
      facts={hasContext ? undefined : facts}
      leading={<Tile {...tile} />}
      onPress={() => openResult(navigation)}
    >
      {hasContext && (
        <AppText variant="detail" color="secondary">
          {fieldLabel && `${fieldLabel}: `}
          {snippet.before}
          <AppText variant="label" style={styles.match}>
            {snippet.match}
          </AppText>
          {snippet.after}
        </AppText>
      )}
    </Row>
  );
});

const useStyles = defineStyles((palette) => ({ match: { backgroundColor: palette.tones.warning.fill } }));
