import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { defineStyles } from '../../components/theme';
import { Tile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { useLayoutSize } from '../../components/useLayoutSize';
import { ELEVATION, RADIUS, SPACE } from '../../constants/scales';
import { listOpenFlags } from '../../rules/readiness/flags';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation, TabName } from '../../types/navigation';

const MIN_TILE_WIDTH = 130;

export function CountTiles() {
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const flexBasis = useLayoutSize() === 'phone' ? '40%' : '20%';
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  const clipCount = useCaseData((caseData) => caseData.clips.length);
  const openTab = (screen: TabName) => navigation.navigate('Tabs', { screen });

  const tiles = [
    {
      label: 'Open flags',
      count: listOpenFlags(exhibits, witnesses).length,
      icon: 'flag',
      tone: 'warning',
      onPress: () => navigation.navigate('Flags'),
    },
    {
      label: 'Exhibits',
      count: exhibits.length,
      icon: 'folder-open',
      tone: 'teal',
      onPress: () => openTab('Exhibits'),
    },
    {
      label: 'Witnesses',
      count: witnesses.length,
      icon: 'people',
      tone: 'success',
      onPress: () => openTab('Witnesses'),
    },
    {
      label: 'Clips',
      count: clipCount,
      icon: 'chatbox-ellipses',
      tone: 'info',
      onPress: () => openTab('Clips'),
    },
  ] as const;

  return (
    <View style={styles.grid}>
      {tiles.map(({ label, count, icon, tone, onPress }) => (
        <Touchable
          key={label}
          label={`${count} ${label}`}
          onPress={onPress}
          style={[styles.tile, { flexBasis, minWidth }]}
        >
          <Tile icon={icon} tone={tone} variant="round" />
          <View style={styles.text}>
            <AppText variant="title" isFigure>
              {count}
            </AppText>
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: ELEVATION.card,
  },
  text: { flex: 1 },
}));
