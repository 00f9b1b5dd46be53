import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/scales';
import { ChipScroller } from './ChipScroller';
import { SearchBox, type SearchBoxProps } from './SearchBox';
import { useIsShortLandscape } from './useLayoutSize';

interface SearchWithChipsProps extends SearchBoxProps, PropsWithChildren {}

/** A search box over its filter chips (`children`), or beside them on a phone in landscape. */
export function SearchWithChips({ children, ...searchProps }: SearchWithChipsProps) {
  const isSingleRow = useIsShortLandscape();
  return (
    <View style={isSingleRow ? styles.row : styles.column}>
      <View style={isSingleRow && styles.search}>
        <SearchBox {...searchProps} />
      </View>
      <View style={isSingleRow && styles.chips}>
        <ChipScroller>{children}</ChipScroller>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.sm },
  // ChipScroller extends one gutter beyond each side of its parent.
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter + SPACE.xs },
  search: { flex: 2 },
  chips: { flex: 3 },
});
