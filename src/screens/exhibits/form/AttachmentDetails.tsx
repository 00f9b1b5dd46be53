import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Inline } from '../../../components/Inline';
import { FONT_FAMILY, SPACE } from '../../../constants/scales';
import { useCaseData } from '../../../stores/StoreProvider';
import type { Attachment } from '../../../types/exhibit';
import type { Confidentiality } from '../../../types/fields';
import type { AppNavigation } from '../../../types/navigation';
import { formatByteSize } from '../../../utils/byteSize';
import { formatCount, joinFacts } from '../../../utils/text';
import { AttachmentPreview } from '../../viewer/AttachmentPreview';
import { useShareAttachment } from '../useShareAttachment';

interface AttachmentDetailsProps {
  attachment: Attachment;
  confidentiality: Confidentiality;
  /** Undefined until the attachment is saved, because the viewer reads the saved exhibit. */
  viewerExhibitId: string | undefined;
}

export function AttachmentDetails({ attachment, confidentiality, viewerExhibitId }: AttachmentDetailsProps) {
  const navigation = useNavigation<AppNavigation>();
  const caseId = useCaseData((caseData) => caseData.details.id);
  const shareAttachment = useShareAttachment();
  const { originalName, byteSize, pageCount, sha256 } = attachment;
  return (
    <>
      <AttachmentPreview caseId={caseId} attachment={attachment} />
      <View style={styles.facts}>
        <AppText variant="label">{originalName}</AppText>
        <AppText variant="detail" color="secondary">
          {joinFacts([
            pageCount !== null && formatCount(pageCount, 'page'),
            formatByteSize(byteSize),
            !viewerExhibitId && 'Not saved yet',
          ])}
        </AppText>
        <AppText variant="caption" color="muted" selectable style={styles.hash}>
          SHA-256 {sha256}
        </AppText>
      </View>
      <Inline>
        {viewerExhibitId && attachment.kind !== 'other' && (
          <Button
            label="View file"
            icon="expand-outline"
            size="small"
            onPress={() => navigation.navigate('ExhibitViewer', { exhibitId: viewerExhibitId })}
          />
        )}
        <Button
          label="Share file"
          icon="share-outline"
          variant="outline"
          size="small"
          onPress={() => shareAttachment(attachment, confidentiality)}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ facts: { gap: SPACE.xs }, hash: { fontFamily: FONT_FAMILY.mono } });
