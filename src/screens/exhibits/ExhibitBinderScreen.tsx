import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { useDetailPane } from '../../components/useDetailPane';
import type { AppNavigation } from '../../types/navigation';
import { BinderList } from './BinderList';
import { ExhibitEditor } from './form/ExhibitEditor';

export function ExhibitBinderScreen() {
  const navigation = useNavigation<AppNavigation>();
  const pane = useDetailPane((exhibitId) =>
    navigation.navigate('ExhibitForm', exhibitId ? { exhibitId } : undefined),
  );
  return (
    <Screen>
      <SplitView
        pane={pane}
        renderDetail={(recordId) => <ExhibitEditor recordId={recordId} onClose={pane.closeDetail} />}
      >
        <BinderList pane={pane} />
      </SplitView>
    </Screen>
  );
}
