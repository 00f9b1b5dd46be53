import { findPaper } from '../../rules/papers/papers';
import type { ScreenProps } from '../../types/navigation';
import { PaperDetail } from './PaperDetail';
import { UnknownPaper } from './UnknownPaper';

interface PaperPaneProps {
  paperKey: string | undefined;
  initialSubjectId?: string;
  onClose: () => void;
}

export function PaperPane({ paperKey, initialSubjectId, onClose }: PaperPaneProps) {
  const definition = findPaper(paperKey);
  return definition ? (
    <PaperDetail definition={definition} initialSubjectId={initialSubjectId} onClose={onClose} />
  ) : (
    <UnknownPaper onClose={onClose} />
  );
}

export function PaperScreen({ navigation, route }: ScreenProps<'ExportPaper'>) {
  return (
    <PaperPane
      paperKey={route.params?.paperKey}
      initialSubjectId={route.params?.subjectId}
      onClose={navigation.goBack}
    />
  );
}
