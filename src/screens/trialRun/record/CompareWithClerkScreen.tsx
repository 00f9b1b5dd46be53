import { useDeferredValue, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DetailHeader } from '../../../components/DetailHeader';
import { Screen } from '../../../components/Screen';
import { findExhibitByNumber } from '../../../rules/numbering/exhibitNumbers';
import { compareWithClerk } from '../../../rules/trial/clerkComparison';
import { useWholeCase } from '../../../stores/StoreProvider';
import type { CaseData } from '../../../types/caseData';
import type { ScreenProps } from '../../../types/navigation';
import { isBlank } from '../../../utils/text';
import { FormTextField } from '../../forms/FormTextField';
import { useDraft } from '../../forms/useDraft';
import { FindingList, type FindingGroup } from './FindingList';

const EMPTY_VALUES = { clerkList: '' };

function listGroups(caseData: CaseData, clerkList: string): FindingGroup[] {
  if (isBlank(clerkList)) return [];
  const { agreed, oursOnly, clerkOnly, notUnderstood } = compareWithClerk(caseData, clerkList);
  return [
    {
      heading: 'Not understood',
      findings: notUnderstood.map((text) => ({
        id: `text:${text}`,
        title: text,
        icon: 'help',
        facts: 'Left out of the comparison',
      })),
    },
    { heading: 'Ours only', findings: oursOnly },
    {
      heading: 'The clerk’s only',
      findings: clerkOnly.map(
        (number) =>
          findExhibitByNumber(caseData.exhibits, number) ?? {
            id: `number:${number.label}`,
            title: number.label,
            icon: 'document-outline',
            facts: 'Not in the binder',
          },
      ),
    },
    { heading: 'Agreed', findings: agreed, isSettled: true },
  ];
}

export function CompareWithClerkScreen({ navigation }: ScreenProps<'CompareWithClerk'>) {
  const caseData = useWholeCase();
  const form = useForm({ defaultValues: EMPTY_VALUES });
  // The list stays as a draft, so that the next day's numbers can be added to it.
  useDraft(form, { caseId: caseData.details.id, draftKey: 'clerkList', savedValues: EMPTY_VALUES });
  const clerkList = useDeferredValue(useWatch({ control: form.control, name: 'clerkList' }));
  const groups = useMemo(() => listGroups(caseData, clerkList), [caseData, clerkList]);
  return (
    <Screen>
      <DetailHeader title="Compare with the clerk" onBack={navigation.goBack} />
      <FindingList
        groups={groups}
        header={
          <FormTextField
            control={form.control}
            name="clerkList"
            label="The clerk’s admitted exhibits"
            hint="Paste or type the list. It is compared with the exhibits that you have as Admitted."
            placeholder="PX 1-5, 7, 12A; DX 101"
            autoCapitalize="characters"
            autoCorrect={false}
            multiline
          />
        }
      />
    </Screen>
  );
}
