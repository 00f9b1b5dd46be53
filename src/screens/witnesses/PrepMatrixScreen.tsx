import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';

export function PrepMatrixScreen() {
  return (
    <Screen>
      <ListHeader title="Witnesses" />
    </Screen>
  );
}
