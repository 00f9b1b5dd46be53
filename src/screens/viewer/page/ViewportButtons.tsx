import { IconButton } from '../../../components/IconButton';
import type { Viewport } from '../../../types/geometry';
import { MAX_ZOOM, rotateViewport, zoomIn, zoomOut } from '../../../utils/pageGeometry';

interface ViewportButtonsProps {
  zoom: number;
  onViewportChange: (update: (viewport: Viewport) => Viewport) => void;
  disabled?: boolean;
}

export function ViewportButtons({ zoom, onViewportChange, disabled }: ViewportButtonsProps) {
  return (
    <>
      <IconButton
        icon="remove-circle-outline"
        label="Zoom out"
        disabled={disabled || zoom <= 1}
        onPress={() => onViewportChange(zoomOut)}
      />
      <IconButton
        icon="add-circle-outline"
        label="Zoom in"
        disabled={disabled || zoom >= MAX_ZOOM}
        onPress={() => onViewportChange(zoomIn)}
      />
      <IconButton
        icon="refresh-outline"
        label="Rotate"
        disabled={disabled}
        onPress={() => onViewportChange(rotateViewport)}
      />
    </>
  );
}
