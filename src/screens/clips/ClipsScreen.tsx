import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';

export function ClipsScreen() {
  return (
    <Screen>
      <ListHeader title="Clips" />
    </Screen>
  );
}
