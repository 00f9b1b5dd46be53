import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ScrollPage } from '../../components/ScrollPage';
import { useLayoutSize } from '../../components/useLayoutSize';
import { VirtualList } from '../../components/VirtualList';
import { MAX_FORM_WIDTH, SPACE } from '../../constants/scales';

const SETTINGS_WIDTH = 440;

interface PreviewLayoutProps<Item> extends PropsWithChildren {
  /** One chip for each group that has items. The first such group shows until the user picks another. */
  groups: { label: string; items: readonly Item[] }[];
  renderItem: (item: Item) => ReactElement;
}

/** Settings (`children`) above a long preview list, or beside it on a desktop. */
export function PreviewLayout<Item extends { id: string }>({
  groups,
  renderItem,
  children,
}: PreviewLayoutProps<Item>) {
  const isDesktop = useLayoutSize() === 'desktop';
  const [selectedLabel, setSelectedLabel] = useState('');
  const filledGroups = groups.filter(({ items }) => items.length > 0);
  const selectedGroup = filledGroups.find(({ label }) => label === selectedLabel) ?? filledGroups[0];

  return (
    <View style={styles.layout}>
      {isDesktop && (
        <View style={styles.settings}>
          <ScrollPage>{children}</ScrollPage>
        </View>
      )}
      <View style={styles.list}>
        <VirtualList
          data={selectedGroup?.items ?? []}
          renderItem={({ item }) => renderItem(item)}
          ListHeaderComponent={
            <View style={styles.header}>
              {!isDesktop && children}
              {selectedGroup && (
                <ChipGroup role="radiogroup" aria-label="Show">
                  {filledGroups.map(({ label, items }) => (
                    <Chip
                      key={label}
                      role="radio"
                      label={`${label} ${items.length}`}
                      isSelected={label === selectedGroup.label}
                      onPress={() => setSelectedLabel(label)}
                    />
                  ))}
                </ChipGroup>
              )}
            </View>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  settings: { width: SETTINGS_WIDTH },
  list: { flex: 1, maxWidth: MAX_FORM_WIDTH },
  header: { gap: SPACE.md, paddingBottom: SPACE.sm },
});
