import type { ScreenProps } from '../../types/routes/navigation';
import { findPaper } from '../../rules/papers/papers';
import { PaperDetail } from './PaperDetail';
import { UnknownPaper } from './UnknownPaper';

interface PaperPaneProps {
  paperKey: string | undefined;
  onClose: () => void;
}

export function PaperPane({ paperKey, onClose }: PaperPaneProps) {
  const definition = findPaper(paperKey);
  return definition ? (
    <PaperDetail definition={definition} onClose={onClose} />
  ) : (
    <UnknownPaper onClose={onClose} />
  );
}

export function PaperScreen({ navigation, route }: ScreenProps<'ExportPaper'>) {
  return <PaperPane paperKey={route.params?.paperKey} onClose={navigation.goBack} />;
}
