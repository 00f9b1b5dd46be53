import { isConfidential } from '../rules/confidentiality';
import type { Exhibit } from '../types/exhibit';
import { Tile } from './Tile';

interface ExhibitTileProps {
  exhibit: Pick<Exhibit, 'label' | 'confidentiality'>;
}

export function ExhibitTile({ exhibit }: ExhibitTileProps) {
  return <Tile text={exhibit.label} tone={isConfidential(exhibit) ? 'confidential' : 'teal'} />;
}
