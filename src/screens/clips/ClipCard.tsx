import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { ConfidentialityBadge } from '../../components/ConfidentialityBadge';
import { IconButton } from '../../components/IconButton';
import { Inline } from '../../components/Inline';
import { IssueTags } from '../../components/IssueTags';
import { RecordCard } from '../../components/RecordCard';
import { formatCite } from '../../rules/cites/cites';
import { isConfidential } from '../../rules/confidentiality';
import { useCaseData } from '../../stores/StoreProvider';
import type { Clip } from '../../types/clip';
import { useCopyQuotation } from './useCopyQuotation';
import { useTestimonyFacts } from './useTestimonyFacts';

interface ClipCardProps {
  clip: Clip;
  isActive: boolean;
  onOpen: (clipId: string) => void;
}

export const ClipCard = memo(function ClipCard({ clip, isActive, onOpen }: ClipCardProps) {
  const issues = useCaseData((caseData) => caseData.issues);
  const facts = useTestimonyFacts(clip);
  const copyQuotation = useCopyQuotation();
  const cite = formatCite(clip.source, clip);
  return (
    <RecordCard
      icon="chatbox-ellipses-outline"
      title={cite}
      reference={clip.note}
      facts={facts}
      action={
        <IconButton
          icon="copy-outline"
          label={`Copy ${cite}`}
          onPress={() => copyQuotation(clip.source, clip, clip.text)}
        />
      }
      isActive={isActive}
      onPress={() => onOpen(clip.id)}
    >
      <AppText variant="detail" numberOfLines={5}>
        {clip.text}
      </AppText>
      {(clip.issueIds.length > 0 || isConfidential(clip)) && (
        <Inline>
          <ConfidentialityBadge level={clip.confidentiality} />
          <IssueTags issues={issues} issueIds={clip.issueIds} />
        </Inline>
      )}
    </RecordCard>
  );
});
