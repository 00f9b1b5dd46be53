import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';

export function ExportScreen() {
  return (
    <Screen>
      <ListHeader title="Export" />
    </Screen>
  );
}
