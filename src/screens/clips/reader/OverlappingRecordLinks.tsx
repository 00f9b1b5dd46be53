import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { ChipScroller } from '../../../components/ChipScroller';
import { containsRange, formatCiteRange } from '../../../rules/cites/cites';
import { formatDesignationKind } from '../../../rules/designations/designationRulings';
import type { MarkSources } from '../../../rules/transcripts/lineMarks';
import type { CiteRange } from '../../../types/cite';
import type { AppNavigation } from '../../../types/navigation';

interface OverlappingRecordLinksProps {
  markSources: MarkSources;
  selection: CiteRange;
}

/** Opens the clips and designations that hold the selected lines. */
export function OverlappingRecordLinks({ markSources, selection }: OverlappingRecordLinksProps) {
  const navigation = useNavigation<AppNavigation>();
  const clips = markSources.clips.filter((clip) => containsRange(clip, selection));
  const designations = markSources.designations.filter((designation) =>
    containsRange(designation, selection),
  );
  if (clips.length + designations.length === 0) return null;
  return (
    <ChipScroller>
      {clips.map((clip) => (
        <Button
          key={clip.id}
          label={`Open clip ${formatCiteRange(clip)}`}
          icon="chatbox-ellipses-outline"
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('ClipForm', { clipId: clip.id })}
        />
      ))}
      {designations.map((designation) => (
        <Button
          key={designation.id}
          label={`Open ${formatDesignationKind(designation)} ${formatCiteRange(designation)}`}
          icon="reader-outline"
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('DesignationForm', { designationId: designation.id })}
        />
      ))}
    </ChipScroller>
  );
}
