import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { SwitchField } from '../../components/inputs/SwitchField';
import type { ImportPlan } from '../../rules/importing/planImport';
import type { DateOrder, ImportOptions } from '../../types/exhibitList';
import { BarePrefixField } from './BarePrefixField';

const DATE_ORDER_LABELS: Record<DateOrder, string> = { monthFirst: 'March 4 (US)', dayFirst: '3 April' };

interface ImportOptionsCardProps {
  options: ImportOptions;
  relevantOptions: ImportPlan['relevantOptions'];
  onChange: (options: ImportOptions) => void;
}

/** Shows only the choices that this list leaves open. */
export function ImportOptionsCard({ options, relevantOptions, onChange }: ImportOptionsCardProps) {
  if (!Object.values(relevantOptions).includes(true)) return null;
  return (
    <Card>
      {relevantOptions.barePrefix && (
        <BarePrefixField
          label="Prefix, where the list gives none"
          value={options.barePrefix}
          onChange={(barePrefix) => onChange({ ...options, barePrefix })}
        />
      )}
      {relevantOptions.dateOrder && (
        <ChoiceField
          label="Read a date like 3/4/2023 as"
          labels={DATE_ORDER_LABELS}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ ...options, dateOrder })}
        />
      )}
      {relevantOptions.allowsLowerConfidentiality && (
        <SwitchField
          label="Allow lower confidentiality"
          hint="The list gives some exhibits a lower level than the binder does."
          value={options.allowsLowerConfidentiality}
          onChange={(allowsLowerConfidentiality) => onChange({ ...options, allowsLowerConfidentiality })}
        />
      )}
    </Card>
  );
}
