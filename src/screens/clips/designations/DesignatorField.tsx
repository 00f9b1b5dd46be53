import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { FieldPair } from '../../../components/inputs/FieldPair';
import { PARTY_LABELS } from '../../../constants/labels';
import { DESIGNATION_KIND_LABELS } from '../../../rules/designations/designationRulings';
import type { Designator } from '../../../types/designation';

interface DesignatorFieldProps {
  value: Designator;
  onChange: (value: Designator) => void;
}

export function DesignatorField({ value, onChange }: DesignatorFieldProps) {
  return (
    <FieldPair minFieldWidth={220}>
      <ChoiceField
        label="Party"
        labels={PARTY_LABELS}
        value={value.party}
        onChange={(party) => onChange({ ...value, party })}
      />
      <ChoiceField
        label="Kind"
        labels={DESIGNATION_KIND_LABELS}
        value={value.kind}
        onChange={(kind) => onChange({ ...value, kind })}
      />
    </FieldPair>
  );
}
