import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SwitchField } from '../../components/inputs/SwitchField';
import { formatCount } from '../../utils/text';
import { BarePrefixField } from '../importing/BarePrefixField';
import type { useAttachmentPlan } from './useAttachmentPlan';

type AttachOptionsCardProps = ReturnType<typeof useAttachmentPlan>;

/** Shows only the choices that these files leave open. */
export function AttachOptionsCard({
  plan: { matchedFiles, unmatchedFiles, creatableCount, replaceableCount },
  options,
  changeOptions,
  barePrefix,
  setBarePrefix,
  hasBareNumbers,
}: AttachOptionsCardProps) {
  return (
    <Card
      title={`${matchedFiles.length} of ${formatCount(matchedFiles.length + unmatchedFiles.length, 'file')} matched`}
    >
      <AppText variant="detail" color="secondary">
        Open a file in the list to choose or change its exhibit.
      </AppText>
      {creatableCount > 0 && (
        <SwitchField
          label="Add unmatched files as new exhibits"
          hint={`${formatCount(creatableCount, 'file fits', 'files fit')} no exhibit.`}
          value={options.createsExhibits}
          onChange={(createsExhibits) => changeOptions({ createsExhibits })}
        />
      )}
      {replaceableCount > 0 && (
        <SwitchField
          label="Replace existing files"
          hint={`${formatCount(replaceableCount, 'matched exhibit has', 'matched exhibits have')} a file already.`}
          value={options.replacesFiles}
          onChange={(replacesFiles) => changeOptions({ replacesFiles })}
        />
      )}
      {(hasBareNumbers || (options.createsExhibits && creatableCount > 0)) && (
        <BarePrefixField
          label="Prefix, where a name gives none"
          value={barePrefix}
          onChange={setBarePrefix}
        />
      )}
    </Card>
  );
}
