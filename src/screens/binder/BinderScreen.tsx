import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { useCaseData } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { BinderForm } from './BinderForm';

export function BinderScreen({ navigation }: ScreenProps<'Binder'>) {
  const hasExhibits = useCaseData((caseData) => caseData.exhibits.length > 0);
  return (
    <Screen>
      <DetailHeader
        title="Stamped binder"
        subtitle="Your original files aren’t changed"
        onBack={navigation.goBack}
      />
      {hasExhibits ? (
        <BinderForm />
      ) : (
        <ScrollPage>
          <EmptyState
            icon="book-outline"
            message="No exhibits to bind yet."
            detail="Add exhibits and attach their files first."
          >
            <Button label="Go to Exhibits" onPress={() => navigation.popTo('Tabs', { screen: 'Exhibits' })} />
          </EmptyState>
        </ScrollPage>
      )}
    </Screen>
  );
}
