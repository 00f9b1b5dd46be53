import type { Exhibit } from '../../types/exhibit';
import type { Witness } from '../../types/witness';
import { memoizeByReference } from '../../utils/memoize';
import { isBlank } from '../../utils/text';

export interface OpenFlag {
  /** The id of the flagged exhibit or witness. */
  id: string;
  kind: 'exhibit' | 'witness';
  title: string;
  exhibitLabel?: string;
  reasons: string[];
}

function listFlagReasons({ flag }: Exhibit | Witness): string[] {
  return flag.open ? [flag.text.trim() || 'Flagged'] : [];
}

/** An exhibit that meets both rules counts once and has both reasons. */
const listExhibitFlags = memoizeByReference((exhibits: readonly Exhibit[]) =>
  exhibits.flatMap((exhibit): OpenFlag | [] => {
    const reasons = listFlagReasons(exhibit);
    if (exhibit.status === 'needsFoundation' && isBlank(exhibit.foundationNotes))
      reasons.push('Needs Foundation, with no foundation notes');
    return reasons.length === 0
      ? []
      : { id: exhibit.id, kind: 'exhibit', title: exhibit.title, exhibitLabel: exhibit.label, reasons };
  }),
);

export function listOpenFlags(exhibits: readonly Exhibit[], witnesses: readonly Witness[]): OpenFlag[] {
  const witnessFlags = witnesses
    .filter(({ flag }) => flag.open)
    .map((witness): OpenFlag => ({
      id: witness.id,
      kind: 'witness',
      title: witness.name,
      reasons: listFlagReasons(witness),
    }));
  return [...listExhibitFlags(exhibits), ...witnessFlags];
}
