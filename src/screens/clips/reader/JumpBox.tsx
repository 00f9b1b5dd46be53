import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SearchBox } from '../../../components/SearchBox';
import { defineStyles } from '../../../components/theme';
import { CENTERED_COLUMN, SPACE } from '../../../constants/scales';
import { resolveJumpTarget } from '../../../rules/transcripts/readerJump';
import type { CiteRange } from '../../../types/cite';
import type { TranscriptPage } from '../../../types/transcript';

interface JumpBoxProps {
  pages: readonly TranscriptPage[];
  initialError: string | null;
  onJump: (target: CiteRange) => void;
}

export function JumpBox({ pages, initialError, onJump }: JumpBoxProps) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [error, setError] = useState(initialError);

  function changeText(nextText: string) {
    setText(nextText);
    setError(null);
  }

  function jumpToCite() {
    const result = resolveJumpTarget(pages, text);
    if ('error' in result) setError(result.error);
    else onJump(result.target);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <SearchBox label="Go to page:line" value={text} onChange={changeText} onSubmit={jumpToCite} />
        {error && (
          <AppText role="alert" variant="smallLabel" color="danger">
            {error}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: palette.border, backgroundColor: palette.card },
  content: {
    ...CENTERED_COLUMN,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
}));
