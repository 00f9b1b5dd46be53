import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ConfidentialityBadge } from '../../../components/ConfidentialityBadge';
import { Notice } from '../../../components/Notice';
import { formatCiteRanges } from '../../../rules/cites/cites';
import { formatLineShares, type ReadInScript } from '../../../rules/designations/readInScript';
import type { Confidentiality } from '../../../types/fields';
import { formatCount } from '../../../utils/text';

interface ReadInSummaryProps {
  script: ReadInScript;
  confidentiality: Confidentiality;
}

export function ReadInSummary({ script, confidentiality }: ReadInSummaryProps) {
  const { lineCounts, pendingRulingCount, overlappingStruckRanges } = script;
  const lineCount = lineCounts.plaintiff + lineCounts.defendant + lineCounts.both;
  return (
    <Card
      title={`${formatCount(lineCount, 'line')} to read`}
      action={<ConfidentialityBadge level={confidentiality} />}
    >
      {lineCount > 0 && (
        <View>
          {formatLineShares(script).map((share) => (
            <AppText key={share} variant="detail" color="secondary">
              {share}
            </AppText>
          ))}
        </View>
      )}
      {pendingRulingCount > 0 && (
        <Notice
          message={`Draft: ${formatCount(pendingRulingCount, 'ruling is', 'rulings are')} pending. The lines objected to are still included.`}
        />
      )}
      {overlappingStruckRanges.length > 0 && (
        <Notice
          tone="info"
          message={`Left out after a sustained objection, although another designation covers the same lines: ${formatCiteRanges(overlappingStruckRanges)}.`}
        />
      )}
    </Card>
  );
}
