import { ListHeader } from '../../../components/ListHeader';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../types/navigation';
import { RecordView } from './RecordView';

/** The Record section pushed over Run mode, so that Back returns to the examination. */
export function RecordScreen({ navigation }: ScreenProps<'Record'>) {
  return (
    <Screen>
      <ListHeader title="Record" onBack={navigation.goBack} />
      <RecordView />
    </Screen>
  );
}
