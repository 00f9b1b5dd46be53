import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';

export function ExhibitBinderScreen() {
  return (
    <Screen>
      <ListHeader title="Exhibits" />
    </Screen>
  );
}
