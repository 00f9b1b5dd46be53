import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../components/theme';
import { SPACE } from '../../constants/scales';

/** Continues a `ListHeader` as the header of a `VirtualList`, so that the filters scroll out of the way. */
export function FilterBand({ children }: PropsWithChildren) {
  return <View style={useStyles().band}>{children}</View>;
}

const useStyles = defineStyles((palette) => ({
  band: {
    gap: SPACE.xs,
    marginHorizontal: -SPACE.gutter,
    marginTop: -SPACE.md,
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.md,
    backgroundColor: palette.band,
  },
}));
