import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { FieldPair } from '../../../components/inputs/FieldPair';
import { TextField } from '../../../components/inputs/TextField';
import { Sheet } from '../../../components/Sheet';
import { CLOCK_SIDE_LABELS } from '../../../constants/labels';
import { applyClerkFigure, setBudget, type ClerkFigureValues } from '../../../rules/trial/clockEdits';
import type { ClockSide } from '../../../types/trialClock';
import { useSheetForm } from '../../forms/useSheetForm';

const BASIS_LABELS = { used: 'Time used', left: 'Time left' };

const FIGURES = {
  budget: {
    name: 'Budget',
    explanation: 'The whole time allowed for the trial. Time already used counts against it.',
    applyFigure: setBudget,
  },
  clerk: {
    name: 'Clerk’s figure',
    explanation: 'The difference from this clock is logged as an adjustment.',
    applyFigure: applyClerkFigure,
  },
};

export type ClockFigure = keyof typeof FIGURES;

interface ClockFigureSheetProps {
  figure: ClockFigure;
  side: ClockSide;
  onHidden: () => void;
}

export function ClockFigureSheet({ figure, side, onHidden }: ClockFigureSheetProps) {
  const { name, explanation, applyFigure } = FIGURES[figure];
  const title = `${name} for ${CLOCK_SIDE_LABELS[side]}`;
  const { values, getFieldProps, submitEdit, sheetProps } = useSheetForm<ClerkFigureValues>(
    { hours: '', minutes: '', basis: 'used' },
    onHidden,
  );
  const saveFigure = () =>
    submitEdit({
      label: `${title} saved`,
      rule: (caseData, context) => applyFigure(caseData, side, values, context),
    });
  return (
    <Sheet {...sheetProps} title={title} footer={<Button label="Save" onPress={saveFigure} />}>
      <AppText color="secondary">{explanation}</AppText>
      {figure === 'clerk' && (
        <ChoiceField label="The clerk gave" labels={BASIS_LABELS} {...getFieldProps('basis')} />
      )}
      <FieldPair>
        <TextField
          label="Hours"
          inputMode="numeric"
          onSubmitEditing={saveFigure}
          {...getFieldProps('hours')}
        />
        <TextField
          label="Minutes"
          inputMode="numeric"
          onSubmitEditing={saveFigure}
          {...getFieldProps('minutes')}
        />
      </FieldPair>
    </Sheet>
  );
}
