import { View } from 'react-native';
import { defineStyles } from '../../components/theme';
import { RADIUS, SPACE } from '../../constants/scales';
import { getDisplayFile } from '../../rules/presenting/pages';
import type { Attachment } from '../../types/exhibit';
import { DocumentStage } from './page/DocumentStage';

interface AttachmentPreviewProps {
  caseId: string;
  attachment: Attachment;
}

/** The first page of an attachment, or a placeholder, at a fixed height. */
export function AttachmentPreview({ caseId, attachment }: AttachmentPreviewProps) {
  return (
    <View style={useStyles().preview}>
      <DocumentStage
        file={getDisplayFile(caseId, attachment)}
        label="Attached file"
        preloadsAdjacentPages={false}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  preview: { height: 220, padding: SPACE.sm, borderRadius: RADIUS.control, backgroundColor: palette.well },
}));
