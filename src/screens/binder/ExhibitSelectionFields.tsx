import { useState } from 'react';
import { Button } from '../../components/Button';
import { Inline } from '../../components/Inline';
import { PickerSheet } from '../../components/inputs/PickerSheet';
import { TextField } from '../../components/inputs/TextField';
import { parseExhibitRanges } from '../../rules/binder/exhibitRanges';
import { useCaseData, useCaseStore } from '../../stores/StoreProvider';
import { toggleItem } from '../../utils/collections';
import { getUserMessage } from '../../utils/errors';
import { isBlank } from '../../utils/text';
import { EXHIBIT_SOURCE } from '../forms/pickerSources';

interface ExhibitSelectionFieldsProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function ExhibitSelectionFields({ selectedIds, onChange }: ExhibitSelectionFieldsProps) {
  const caseStore = useCaseStore();
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const [rangeText, setRangeText] = useState('');
  const [rangeError, setRangeError] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeRangeText(text: string) {
    setRangeText(text);
    setRangeError(undefined);
  }

  function addRanges() {
    try {
      const addedIds = parseExhibitRanges(rangeText, caseStore.getState().caseData).map(({ id }) => id);
      onChange([...new Set([...selectedIds, ...addedIds])]);
      setRangeText('');
    } catch (error) {
      setRangeError(getUserMessage(error, 'These numbers couldn’t be read.'));
    }
  }

  return (
    <>
      <TextField
        label="Exhibit numbers"
        hint="Such as PX-1 to 20, PX-31."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={rangeText}
        error={rangeError}
        onChange={changeRangeText}
        onSubmitEditing={addRanges}
      />
      <Inline>
        <Button label="Add numbers" size="small" disabled={isBlank(rangeText)} onPress={addRanges} />
        <Button label="Pick from list" variant="outline" size="small" onPress={() => setIsPickerOpen(true)} />
        {selectedIds.length > 0 && (
          <Button
            label={`Clear ${selectedIds.length} selected`}
            variant="ghost"
            size="small"
            onPress={() => onChange([])}
          />
        )}
      </Inline>
      <PickerSheet
        title="Pick exhibits"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        source={{ ...EXHIBIT_SOURCE, items: exhibits }}
        selectedIds={selectedIds}
        onToggle={(id) => onChange(toggleItem(selectedIds, id))}
      />
    </>
  );
}
