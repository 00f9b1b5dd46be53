import { Button } from '../../../components/Button';
import { createThirdCallout } from '../../../rules/presenting/markup';
import { useBoardStore } from '../../../stores/board/boardStore';

const THIRD_LABELS = ['Top', 'Middle', 'Bottom'];

interface CalloutButtonsProps {
  hasCallout: boolean;
  pageNumber: number;
  rotation: number;
}

/** Opens and closes a callout without dragging. */
export function CalloutButtons({ hasCallout, pageNumber, rotation }: CalloutButtonsProps) {
  const { addMark, closeCallout } = useBoardStore().getState();
  if (hasCallout)
    return <Button label="Close callout" variant="outline" size="small" onPress={closeCallout} />;
  return THIRD_LABELS.map((label, index) => (
    <Button
      key={label}
      label={label}
      variant="ghost"
      size="small"
      onPress={() => addMark(createThirdCallout(pageNumber, index, rotation))}
    />
  ));
}
