import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

interface UnknownPaperProps {
  onClose: () => void;
}

/** Shown for a mistyped browser address. */
export function UnknownPaper({ onClose }: UnknownPaperProps) {
  return (
    <Screen>
      <DetailHeader title="Export" onBack={onClose} />
      <EmptyState
        icon="document-outline"
        message="There is no such paper."
        detail="Choose one on the Export tab."
      />
    </Screen>
  );
}
