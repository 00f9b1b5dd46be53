import { PixelRatio, StyleSheet, View } from 'react-native';
import { PAGE_COLORS } from '../../../constants/board';
import type { PagePlacement } from '../../../types/geometry';
import type { PagedDocument, PageProps } from '../../../types/presentation';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';

/** 48 MB as RGBA, and about 350 dpi on a Letter page. Safari refuses a canvas over 16.7 million pixels. */
const MAX_RASTER_PIXELS = 12_000_000;
const RASTERIZE_DELAY_MS = 120;

interface PageRasterProps extends Omit<PageProps, 'width' | 'height'> {
  document: PagedDocument;
  placement: PagePlacement;
}

/** Scales the existing bitmap during a zoom, and rasterizes the page at its new size once the zoom stops. */
export function PageRaster({ document, placement, ...pageProps }: PageRasterProps) {
  const aspectRatio = placement.width / placement.height;
  const maxWidth = Math.sqrt(MAX_RASTER_PIXELS * aspectRatio) / PixelRatio.get();
  const displayWidth = Math.ceil(placement.width);
  const width = useDebouncedValue(Math.min(displayWidth, Math.ceil(maxWidth)), RASTERIZE_DELAY_MS);
  const height = Math.round(width / aspectRatio);
  // Whole points keep a page that is displayed at its raster size from being resampled.
  const transform = [
    { translateX: Math.round(placement.center.x - width / 2) },
    { translateY: Math.round(placement.center.y - height / 2) },
    { rotate: `${placement.rotation}deg` },
    { scale: displayWidth / width },
  ];
  return (
    <View style={[styles.paper, { width, height, transform }]}>
      <document.Page {...pageProps} width={width} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', left: 0, top: 0, backgroundColor: PAGE_COLORS.paper, pointerEvents: 'none' },
});
