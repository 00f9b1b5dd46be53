import type { PropsWithChildren } from 'react';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import type { BinderScope } from '../../types/binder';
import { WitnessLinkField } from '../forms/linkFields';
import { ExhibitSelectionFields } from './ExhibitSelectionFields';

const SCOPE_LABELS: Record<BinderScope['kind'], string> = {
  all: 'All',
  selection: 'Selection',
  witness: 'By witness',
};

interface BinderScopeCardProps extends PropsWithChildren {
  scope: BinderScope;
  onChange: (scope: BinderScope) => void;
}

export function BinderScopeCard({ scope, onChange, children }: BinderScopeCardProps) {
  return (
    <Card>
      <ChoiceField
        label="Exhibits"
        labels={SCOPE_LABELS}
        value={scope.kind}
        onChange={(kind) => onChange({ ...scope, kind })}
      />
      {scope.kind === 'selection' && <ExhibitSelectionFields scope={scope} onChange={onChange} />}
      {scope.kind === 'witness' && (
        <WitnessLinkField
          label="Witness"
          hint="The binder holds the exhibits linked to the witness and those that they sponsor."
          value={scope.witnessId}
          onChange={(witnessId) => onChange({ ...scope, witnessId })}
        />
      )}
      {children}
    </Card>
  );
}
