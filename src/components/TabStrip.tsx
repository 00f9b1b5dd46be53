import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/scales';
import { listKeys } from '../utils/collections';
import { AppText } from './AppText';
import { defineStyles } from './theme';
import { Touchable } from './Touchable';

interface TabStripProps<Key extends string> {
  labels: Record<Key, string>;
  value: Key;
  onChange: (value: Key) => void;
}

/** The inner tabs of a `ListHeader`. */
export function TabStrip<Key extends string>({ labels, value, onChange }: TabStripProps<Key>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {listKeys(labels).map((key) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === value}
          onPress={() => onChange(key)}
          style={[styles.tab, key === value && styles.selected]}
        >
          <AppText variant="label" color={key === value ? 'band' : 'onBand'}>
            {labels[key]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: 480,
    borderRadius: RADIUS.control,
    backgroundColor: palette.bandWell,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: palette.onBand },
}));
