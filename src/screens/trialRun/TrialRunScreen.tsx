import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';

export function TrialRunScreen() {
  return (
    <Screen>
      <ListHeader title="Trial Run" />
    </Screen>
  );
}
