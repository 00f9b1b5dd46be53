import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { defineStyles } from '../../components/theme';
import { useIsShortLandscape } from '../../components/useLayoutSize';
import { AudienceBar } from './audience/AudienceBar';
import { useAudienceSync } from './audience/useAudienceSync';
import { BoardHeader } from './controls/BoardHeader';
import { BoardMenu } from './controls/BoardMenu';
import { BoardNotice, type BoardMessage } from './controls/BoardNotice';
import { BoardToolbar } from './controls/BoardToolbar';
import { CallUpSheet } from './controls/CallUpSheet';
import { UnsavedMarkupGuard } from './controls/UnsavedMarkupGuard';
import { useBoardKeys } from './hooks/useBoardKeys';
import { useShownLogging } from './hooks/useShownLogging';
import { PresenterStage } from './stage/PresenterStage';

interface BoardViewProps {
  onLeave: () => void;
}

export function BoardView({ onLeave }: BoardViewProps) {
  const styles = useStyles();
  const hasRail = useIsShortLandscape();
  const [openSheet, setOpenSheet] = useState<'callUp' | 'menu' | 'leave' | null>(null);
  const [callUp, setCallUp] = useState({ query: '', isSideBySide: false });
  const [notice, setNotice] = useState<BoardMessage | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const showError = (message: string) => setNotice({ message, isError: true });

  function openCallUp({ query = '', isSideBySide = false } = {}) {
    setCallUp({ query, isSideBySide });
    setOpenSheet('callUp');
  }

  useAudienceSync();
  useShownLogging(showError);
  useBoardKeys(openSheet === null, (query) => openCallUp({ query }));

  return (
    <SafeAreaView style={[styles.board, hasRail && styles.row]}>
      <View style={styles.fill}>
        <BoardHeader onLeave={onLeave} onOpenMenu={() => setOpenSheet('menu')} />
        <View style={styles.fill}>
          <PresenterStage />
          {notice && <BoardNotice {...notice} onDismiss={() => setNotice(null)} />}
        </View>
        <AudienceBar />
      </View>
      <BoardToolbar
        variant={hasRail ? 'rail' : 'bar'}
        onCallUp={() => openCallUp()}
        onSideBySide={() => openCallUp({ isSideBySide: true })}
      />
      <CallUpSheet
        {...callUp}
        isOpen={openSheet === 'callUp'}
        onQueryChange={(query) => setCallUp({ ...callUp, query })}
        onClose={closeSheet}
      />
      <BoardMenu
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        onSaved={() => setNotice({ message: 'Mark-up saved.', isError: false })}
        onError={showError}
      />
      <UnsavedMarkupGuard
        isOpen={openSheet === 'leave'}
        onOpen={() => setOpenSheet('leave')}
        onClose={closeSheet}
        onError={showError}
      />
    </SafeAreaView>
  );
}

const useStyles = defineStyles((palette) => ({
  board: { flex: 1, backgroundColor: palette.page },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
}));
