import { useMemo, useState } from 'react';
import { sortExhibits } from '../../rules/numbering/exhibitNumbers';
import type { Exhibit } from '../../types/exhibit';
import { toggleItem } from '../../utils/collections';

export interface ExhibitSelection {
  isSelecting: boolean;
  /** In number order. A change of search or filter keeps the selection. */
  selectedIds: string[];
  isSelected: (exhibitId: string) => boolean;
  /** Replaces the selection, and starts Select mode if it is off. */
  selectExhibits: (exhibitIds: string[]) => void;
  toggleExhibit: (exhibitId: string) => void;
  stopSelecting: () => void;
}

export function useExhibitSelection(exhibits: readonly Exhibit[]): ExhibitSelection {
  const [idSet, setIdSet] = useState<ReadonlySet<string> | null>(null);
  const selectedIds = useMemo(
    () =>
      idSet
        ? sortExhibits(exhibits)
            .map(({ id }) => id)
            .filter((id) => idSet.has(id))
        : [],
    [exhibits, idSet],
  );
  return {
    isSelecting: idSet !== null,
    selectedIds,
    isSelected: (exhibitId) => idSet?.has(exhibitId) ?? false,
    selectExhibits: (exhibitIds) => setIdSet(new Set(exhibitIds)),
    toggleExhibit: (exhibitId) => setIdSet((current) => new Set(toggleItem([...(current ?? [])], exhibitId))),
    stopSelecting: () => setIdSet(null),
  };
}
