import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';

export function TimelineScreen() {
  return (
    <Screen>
      <ListHeader title="Timeline" />
    </Screen>
  );
}
