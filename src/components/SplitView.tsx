import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from './theme';
import { DetailPaneContext, type DetailPane } from './useDetailPane';
import { useLayoutSize } from './useLayoutSize';

interface SplitViewProps extends PropsWithChildren {
  pane: DetailPane;
  renderDetail: (recordId: string | undefined) => ReactNode;
}

/** A list (`children`) beside its open detail. If the window narrows, the detail stays open and fills it. */
export function SplitView({ pane, renderDetail, children }: SplitViewProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isDesktop = useLayoutSize() === 'desktop';
  return (
    <View style={styles.container}>
      {(isDesktop || !pane.detail) && <View style={styles.list}>{children}</View>}
      {pane.detail && (
        <View
          key={pane.detail.recordId}
          role="region"
          aria-label="Details"
          style={[styles.detail, { paddingTop: top }]}
        >
          <DetailPaneContext value={pane.setLeaveGuard}>
            {renderDetail(pane.detail.recordId)}
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { flex: 1, flexDirection: 'row' },
  list: { flex: 2, minWidth: 320 },
  detail: { flex: 3, borderLeftWidth: 1, borderLeftColor: palette.border, backgroundColor: palette.band },
}));
