import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { useItemSheet } from '../../../components/useItemSheet';
import { VirtualList } from '../../../components/VirtualList';
import { CHARGED_SIDE_LABELS } from '../../../constants/labels';
import { SPACE } from '../../../constants/scales';
import { deleteRecords } from '../../../rules/links';
import { updateRecord } from '../../../rules/records';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { ClockEntry } from '../../../types/trialClock';
import { listKeys } from '../../../utils/collections';
import { ClockEntryRow, describeClockEntry } from './ClockEntryRow';
import { ClockSwitch } from './ClockSwitch';
import { SideCard } from './SideCard';
import { WitnessTimeChart } from './WitnessTimeChart';

export function ClockView() {
  const { tryEditCase } = useCaseEdits();
  const clockEntries = useCaseData((caseData) => caseData.clockEntries);
  const newestFirstEntries = useMemo(() => [...clockEntries].reverse(), [clockEntries]);
  const menu = useItemSheet<ClockEntry>();

  function listCorrections({ id, kind, side }: ClockEntry): MenuItem[] {
    const otherSides =
      kind === 'interval' ? listKeys(CHARGED_SIDE_LABELS).filter((other) => other !== side) : [];
    const moveItems = otherSides.map<MenuItem>((otherSide) => ({
      label: `Move to ${CHARGED_SIDE_LABELS[otherSide]}`,
      icon: 'swap-horizontal',
      onPress: () =>
        tryEditCase({
          label: `Moved the time to ${CHARGED_SIDE_LABELS[otherSide]}`,
          offersUndo: true,
          rule: (caseData) => updateRecord(caseData, 'clockEntries', id, { side: otherSide }),
        }),
    }));
    const deleteEntry = () =>
      tryEditCase({
        label: 'Deleted clock entry',
        offersUndo: true,
        rule: (caseData) => deleteRecords(caseData, [id]),
      });
    return [
      ...moveItems,
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteEntry },
    ];
  }

  return (
    <>
      <VirtualList
        data={newestFirstEntries}
        renderItem={({ item }) => <ClockEntryRow entry={item} onCorrect={menu.openSheet} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ClockSwitch />
            <View style={styles.sides}>
              <SideCard side="us" />
              <SideCard side="them" />
            </View>
            <WitnessTimeChart />
            {clockEntries.length > 0 && (
              <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.logTitle}>
                Clock log
              </AppText>
            )}
          </View>
        }
      />
      {menu.item && (
        <MenuSheet
          title={describeClockEntry(menu.item)}
          isOpen={menu.isOpen}
          onClose={menu.closeSheet}
          items={listCorrections(menu.item)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  logTitle: { marginTop: SPACE.md },
});
