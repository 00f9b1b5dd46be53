import { memo } from 'react';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Row';
import { Tile } from '../../../components/Tile';
import { PARTY_LABELS } from '../../../constants/labels';
import type { Tone } from '../../../constants/palette';
import { formatCiteRange } from '../../../rules/cites/cites';
import {
  formatDesignationKind,
  formatRuling,
  isRulingPending,
  RULING_LABELS,
} from '../../../rules/designations/designationRulings';
import type { Designation } from '../../../types/designation';
import { isBlank, joinFacts } from '../../../utils/text';
import { SIDE_TONES } from './sideTones';

const RULING_TONES: Record<keyof typeof RULING_LABELS, Tone> = {
  sustained: 'danger',
  overruled: 'success',
  withdrawn: 'neutral',
};

interface DesignationRowProps {
  designation: Designation;
  isActive: boolean;
  onOpen: (designationId: string) => void;
}

export const DesignationRow = memo(function DesignationRow({
  designation,
  isActive,
  onOpen,
}: DesignationRowProps) {
  const { id, party, objection, ruling, rulingRanges } = designation;
  const isPartial = rulingRanges.length > 0;
  const rulingBadge = ruling && (
    <Badge label={isPartial ? 'In part' : RULING_LABELS[ruling]} tone={RULING_TONES[ruling]} />
  );
  return (
    <Row
      title={formatCiteRange(designation)}
      facts={joinFacts([formatDesignationKind(designation), isPartial && formatRuling(designation)])}
      leading={<Tile variant="round" text={PARTY_LABELS[party].charAt(0)} tone={SIDE_TONES[party]} />}
      trailing={isRulingPending(designation) ? <Badge label="Pending" tone="warning" /> : rulingBadge}
      isActive={isActive}
      onPress={() => onOpen(id)}
    >
      {!isBlank(objection) && (
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          Objection: {objection}
        </AppText>
      )}
    </Row>
  );
});
