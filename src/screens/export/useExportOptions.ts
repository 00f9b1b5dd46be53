import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../types/exportFormat';

/** The options return to their defaults whenever the screen loses focus, because a tab stays mounted. */
export function useExportOptions() {
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  useFocusEffect(useCallback(() => () => setOptions(DEFAULT_EXPORT_OPTIONS), []));
  const changeOptions = (changes: Partial<ExportOptions>) =>
    setOptions((current) => ({ ...current, ...changes }));
  return { options, changeOptions };
}
