import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';

export function RestoreScreen() {
  return (
    <Screen>
      <ListHeader title="Restore" />
    </Screen>
  );
}
