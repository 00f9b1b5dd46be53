import { CONFIDENTIALITY_LABELS } from '../constants/labels';
import type { Confidentiality } from '../types/fields';
import { Badge } from './Badge';

interface ConfidentialityBadgeProps {
  level: Confidentiality;
}

export function ConfidentialityBadge({ level }: ConfidentialityBadgeProps) {
  if (level === 'none') return null;
  return <Badge label={CONFIDENTIALITY_LABELS[level]} tone="confidential" icon="lock-closed" />;
}
