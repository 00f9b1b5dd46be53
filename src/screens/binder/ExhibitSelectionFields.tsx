import { useState } from 'react';
import { Button } from '../../components/Button';
import { Inline } from '../../components/Inline';
import { PickerSheet } from '../../components/inputs/PickerSheet';
import { TextField } from '../../components/inputs/TextField';
import { parseExhibitRanges } from '../../rules/binder/exhibitRanges';
import { useCaseData, useCaseStore } from '../../stores/StoreProvider';
import type { BinderScope } from '../../types/binder';
import { toggleItem } from '../../utils/collections';
import { getUserMessage } from '../../utils/errors';
import { isBlank } from '../../utils/text';
import { EXHIBIT_SOURCE } from '../forms/pickerSources';

interface ExhibitSelectionFieldsProps {
  scope: BinderScope;
  onChange: (scope: BinderScope) => void;
}

export function ExhibitSelectionFields({ scope, onChange }: ExhibitSelectionFieldsProps) {
  const { selectedIds, rangeText } = scope;
  const caseStore = useCaseStore();
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const [rangeError, setRangeError] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeRangeText(text: string) {
    onChange({ ...scope, rangeText: text });
    setRangeError(undefined);
  }

  function addRanges() {
    try {
      const addedIds = parseExhibitRanges(rangeText, caseStore.getState().caseData).map(({ id }) => id);
      onChange({ ...scope, selectedIds: [...new Set([...selectedIds, ...addedIds])], rangeText: '' });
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
            onPress={() => onChange({ ...scope, selectedIds: [] })}
          />
        )}
      </Inline>
      <PickerSheet
        title="Pick exhibits"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        source={{ ...EXHIBIT_SOURCE, items: exhibits }}
        selectedIds={selectedIds}
        onToggle={(id) => onChange({ ...scope, selectedIds: toggleItem(selectedIds, id) })}
      />
    </>
  );
}
