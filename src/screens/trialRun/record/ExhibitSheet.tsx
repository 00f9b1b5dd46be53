import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfidentialityBadge } from '../../../components/ConfidentialityBadge';
import { useDevice } from '../../../components/DeviceContext';
import { Inline } from '../../../components/Inline';
import { LabeledField } from '../../../components/inputs/LabeledField';
import { TextField } from '../../../components/inputs/TextField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { TruncatedList } from '../../../components/TruncatedList';
import { useSheetActions } from '../../../components/useSheetActions';
import { RECORD_ENTRY_LABELS } from '../../../constants/labels';
import { findRecord } from '../../../rules/records';
import { getExhibitRecord } from '../../../rules/trial/exhibitRecord';
import { logRecordEntry } from '../../../rules/trial/recordEntries';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { AppNavigation } from '../../../types/navigation';
import type { RecordEntry } from '../../../types/trialRecord';
import { isBlank } from '../../../utils/text';
import { EntryButtons } from './EntryButtons';
import { ExhibitNotes } from './ExhibitNotes';
import { RecordEntryRow } from './RecordEntryRow';
import { RecordStateBadge } from './RecordStateBadge';

const ENTRY_KINDS: RecordEntry['kind'][] = [
  'shown',
  'offered',
  'admitted',
  'excluded',
  'reserved',
  'withdrawn',
  'admittedLimited',
];
const USUAL_RULINGS: RecordEntry['kind'][] = ['admitted', 'excluded'];

interface ExhibitSheetProps {
  exhibitId: string;
  /** `examination` leads with the exhibit's notes and keeps Show and Offer in reach. */
  variant: 'record' | 'examination';
  /** The witness being examined, for an entry logged outside a court day. */
  witnessId?: string | null;
  onHidden: () => void;
}

export function ExhibitSheet({ exhibitId, variant, witnessId, onHidden }: ExhibitSheetProps) {
  const navigation = useNavigation<AppNavigation>();
  const { playHapticFeedback } = useDevice();
  const { tryEditCase } = useCaseEdits();
  const exhibit = useCaseData((caseData) => findRecord(caseData.exhibits, exhibitId));
  const record = useCaseData((caseData) => getExhibitRecord(caseData.recordEntries, exhibitId));
  // Read once, so that no button changes under a finger while the sheet closes.
  const [footerKinds] = useState(variant === 'examination' && record.isAwaitingRuling ? USUAL_RULINGS : []);
  const [note, setNote] = useState('');
  const [isLogging, setIsLogging] = useState(false);
  const [blockedExit, setBlockedExit] = useState<{ actionAfterClose?: () => void }>();
  const { closeSheet, sheetProps } = useSheetActions(onHidden);
  if (!exhibit) return null;

  const logEntry = async (kind: RecordEntry['kind']) => {
    if (isLogging) return;
    setIsLogging(true);
    playHapticFeedback();
    const isLogged = await tryEditCase({
      label: `Logged ${exhibit.label} as ${RECORD_ENTRY_LABELS[kind]}`,
      offersUndo: true,
      rule: (caseData, context) =>
        logRecordEntry(caseData, { exhibitId, kind, witnessId, note: note.trim() }, context),
    });
    if (isLogged) closeSheet();
    else setIsLogging(false);
  };

  function leaveSheet(actionAfterClose?: () => void) {
    if (isBlank(note)) closeSheet(actionAfterClose);
    else setBlockedExit({ actionAfterClose });
  }

  const showOnBoard = () => leaveSheet(() => navigation.navigate('Board', { exhibitId }));
  const canOffer = variant === 'examination' && footerKinds.length === 0 && exhibit.status !== 'admitted';
  const otherKinds = ENTRY_KINDS.filter((kind) =>
    canOffer ? kind !== 'offered' : !footerKinds.includes(kind),
  );

  return (
    <Sheet
      {...sheetProps}
      title={exhibit.label}
      onClose={() => leaveSheet()}
      footer={
        <>
          {blockedExit && (
            <Notice
              message="The note is saved only with an entry."
              actions={[{ label: 'Discard note', onPress: () => closeSheet(blockedExit.actionAfterClose) }]}
            />
          )}
          {footerKinds.length > 0 && <EntryButtons kinds={footerKinds} onPress={logEntry} />}
          <Inline>
            <Button
              label="Show"
              icon="easel-outline"
              size="large"
              variant={variant === 'record' ? 'outline' : 'teal'}
              style={styles.action}
              onPress={showOnBoard}
            />
            {canOffer && (
              <Button
                label="Offer"
                icon="hand-right-outline"
                size="large"
                variant="amber"
                style={styles.action}
                onPress={() => logEntry('offered')}
              />
            )}
          </Inline>
        </>
      }
    >
      <Inline>
        <AppText variant="cardTitle" numberOfLines={3} style={styles.title}>
          {exhibit.title}
        </AppText>
        <RecordStateBadge exhibitId={exhibitId} />
        <ConfidentialityBadge level={exhibit.confidentiality} />
      </Inline>
      {variant === 'examination' && <ExhibitNotes exhibit={exhibit} />}
      <TextField label="Note" placeholder="Optional" value={note} onChange={setNote} />
      <LabeledField label="Log as">
        <EntryButtons kinds={otherKinds} onPress={logEntry} />
      </LabeledField>
      <TruncatedList
        items={[...record.entries].reverse()}
        renderItem={(entry) => (
          <RecordEntryRow
            key={entry.id}
            entry={entry}
            variant="flat"
            onPress={() => leaveSheet(() => navigation.navigate('RecordEntryForm', { entryId: entry.id }))}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 }, action: { flexGrow: 1 } });
