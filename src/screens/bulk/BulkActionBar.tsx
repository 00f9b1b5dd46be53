import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { FixedBar } from '../../components/FixedBar';
import { Icon, type IconName } from '../../components/Icon';
import { PickerSheet } from '../../components/inputs/PickerSheet';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { defineStyles } from '../../components/theme';
import { ToastClearance } from '../../components/ToastClearance';
import { Touchable } from '../../components/Touchable';
import { useIsShortWindow } from '../../components/useLayoutSize';
import { useTabBottomInset } from '../../components/useTabBottomInset';
import { CONFIDENTIALITY_LABELS, EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import { ELEVATION, RADIUS, SPACE } from '../../constants/scales';
import { useCaseData } from '../../stores/StoreProvider';
import type { ExhibitStatus } from '../../types/exhibit';
import { listKeys } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { WITNESS_SOURCE } from '../forms/pickerSources';
import { BulkIssueSheet } from './BulkIssueSheet';
import { useBulkActions } from './useBulkActions';

type SheetName = 'status' | 'confidentiality' | 'issues' | 'witness';

/** Two rows of three on a phone, and one row in landscape and on wider screens. */
const BUTTON_MIN_WIDTH = 98;
/** A third row would leave the list no room, so a narrower bar scrolls sideways. */
const MIN_WIDTH_FOR_TWO_ROWS = 320;

const STATUS_ICONS: Record<ExhibitStatus, IconName> = {
  draft: 'create-outline',
  needsFoundation: 'alert-circle-outline',
  ready: 'checkmark-circle-outline',
  admitted: 'ribbon-outline',
  excluded: 'close-circle-outline',
  withdrawn: 'arrow-undo-outline',
};

interface BulkActionBarProps {
  exhibitIds: readonly string[];
  /** Called after a delete. Other actions keep the selection, so that several can be applied in turn. */
  onDone: () => void;
}

export function BulkActionBar({ exhibitIds, onDone }: BulkActionBarProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsInTwoRows = !useIsShortWindow() && width / fontScale >= MIN_WIDTH_FOR_TWO_ROWS;
  const marginBottom = useTabBottomInset() + SPACE.sm;

  const witnesses = useCaseData((caseData) => caseData.witnesses);
  const actions = useBulkActions(exhibitIds, onDone);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  const getSheetProps = (name: SheetName, title: string) => ({
    title: `${title} ${formatCount(exhibitIds.length, 'exhibit')}`,
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  function closeSheetAndRun<Value>(action: (value: Value) => unknown) {
    return (value: Value) => {
      setOpenSheet(null);
      action(value);
    };
  }

  const buttons: MenuItem[] = [
    { label: 'Status', icon: 'checkmark-circle-outline', onPress: () => setOpenSheet('status') },
    { label: 'Confidentiality', icon: 'lock-closed-outline', onPress: () => setOpenSheet('confidentiality') },
    { label: 'Issues', icon: 'pricetags-outline', onPress: () => setOpenSheet('issues') },
    { label: 'Link witness', icon: 'person-outline', onPress: () => setOpenSheet('witness') },
    { label: 'Add to board', icon: 'easel-outline', onPress: actions.addToBoard },
    { label: 'Delete', icon: 'trash-outline', onPress: actions.deleteExhibits, isDestructive: true },
  ];

  return (
    <FixedBar role="toolbar" aria-label="Selected exhibits" style={[styles.bar, { marginBottom }]}>
      <ToastClearance marginBottom={SPACE.sm} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={fitsInTwoRows ? styles.wrappedButtons : styles.buttonRow}
      >
        {buttons.map(({ label, icon, onPress, isDestructive }) => (
          <Touchable
            key={label}
            label={label}
            disabled={exhibitIds.length === 0}
            onPress={() => onPress()}
            style={styles.button}
          >
            <Icon name={icon} color={isDestructive ? 'danger' : 'tealText'} />
            <AppText variant="smallLabel" color={isDestructive ? 'danger' : 'tealText'}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
      <MenuSheet
        {...getSheetProps('status', 'Status of')}
        items={listKeys(EXHIBIT_STATUS_LABELS).map((status) => ({
          label: EXHIBIT_STATUS_LABELS[status],
          icon: STATUS_ICONS[status],
          onPress: () => actions.setStatus(status),
        }))}
      />
      <MenuSheet
        {...getSheetProps('confidentiality', 'Confidentiality of')}
        items={listKeys(CONFIDENTIALITY_LABELS).map((level) => ({
          label: CONFIDENTIALITY_LABELS[level],
          icon: level === 'none' ? 'lock-open-outline' : 'lock-closed-outline',
          onPress: () => actions.setConfidentiality(level),
        }))}
      />
      <BulkIssueSheet
        {...getSheetProps('issues', 'Issues of')}
        onAdd={closeSheetAndRun(actions.addIssues)}
        onRemove={closeSheetAndRun(actions.removeIssues)}
      />
      <PickerSheet
        {...getSheetProps('witness', 'Witness for')}
        source={{ ...WITNESS_SOURCE, items: witnesses }}
        selectedIds={[]}
        onToggle={closeSheetAndRun(actions.linkWitness)}
      />
    </FixedBar>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    margin: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: ELEVATION.floating,
  },
  buttonRow: { flexGrow: 1 },
  wrappedButtons: { flexWrap: 'wrap', width: '100%' },
  button: {
    flexGrow: 1,
    minWidth: BUTTON_MIN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
  },
}));
