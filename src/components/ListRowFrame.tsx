import { useId } from 'react';
import { View, type ViewProps } from 'react-native';
import { LIST_ROW_ID_PREFIX } from '../constants/viewIds';

/** Wraps a row of a virtualized list, so that keyboard navigation can find it. */
export function ListRowFrame(viewProps: ViewProps) {
  return <View {...viewProps} id={LIST_ROW_ID_PREFIX + useId()} />;
}
