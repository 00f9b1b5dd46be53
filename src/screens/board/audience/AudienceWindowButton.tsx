import { Button } from '../../../components/Button';
import { useDevice } from '../../../components/DeviceContext';
import { useLayoutSize } from '../../../components/useLayoutSize';

/** For a header at desktop width. A narrower browser has the same action in the board's menu. */
export function AudienceWindowButton() {
  const { audience } = useDevice().presentation;
  const isDesktop = useLayoutSize() === 'desktop';
  if (!audience || !isDesktop) return null;
  return (
    <Button
      label="Open audience window"
      icon="tv-outline"
      variant="ghost"
      size="small"
      onPress={audience.openWindow}
    />
  );
}
