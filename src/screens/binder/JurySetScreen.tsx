import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { sortExhibits } from '../../rules/numbering/exhibitNumbers';
import { describeFileProtection } from '../../rules/withholding/confidentialFiles';
import { useCaseData } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { JurySetForm } from './JurySetForm';

export function JurySetScreen({ navigation }: ScreenProps<'JurySet'>) {
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const admittedExhibits = sortExhibits(exhibits).filter(({ status }) => status === 'admitted');
  // A decision covers only the confidential exhibits that the user saw, so a different set resets the form.
  const confidentialItems = admittedExhibits.flatMap((exhibit) => {
    const protection = describeFileProtection(exhibits, exhibit);
    return protection ? `${exhibit.label} ${exhibit.title} (${protection})` : [];
  });
  return (
    <Screen>
      <DetailHeader
        title="Jury set"
        subtitle="Admitted exhibits, named for the jury room"
        onBack={navigation.goBack}
      />
      {admittedExhibits.length > 0 ? (
        <JurySetForm
          key={confidentialItems.join()}
          admittedCount={admittedExhibits.length}
          confidentialItems={confidentialItems}
        />
      ) : (
        <ScrollPage>
          <EmptyState
            icon="people-outline"
            message="No exhibit has been admitted yet."
            detail="Log rulings in Trial Run, or set an exhibit’s status to Admitted."
          >
            <Button label="Go to Exhibits" onPress={() => navigation.popTo('Tabs', { screen: 'Exhibits' })} />
          </EmptyState>
        </ScrollPage>
      )}
    </Screen>
  );
}
