import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useDevice } from '../../../components/DeviceContext';
import { Inline } from '../../../components/Inline';
import { LabeledField } from '../../../components/inputs/LabeledField';
import { useFileDrop } from '../../../components/useFileDrop';
import { MAX_ATTACHMENT_BYTES } from '../../../constants/attachments';
import { getHigherConfidentiality } from '../../../rules/confidentiality';
import type { ExhibitFormValues } from '../../../rules/exhibits/exhibitForm';
import type { Exhibit } from '../../../types/exhibit';
import { formatByteSize } from '../../../utils/byteSize';
import type { RecordForm } from '../../forms/useRecordForm';
import { useImportDroppedFiles } from '../../importing/droppedFiles';
import { AttachmentDetails } from './AttachmentDetails';
import { useAttachFile } from './useAttachFile';

const DROP_HINT = Platform.select({ web: ' You can also drop it here.', default: '' });

interface AttachmentCardProps {
  form: RecordForm<ExhibitFormValues>;
  savedExhibit: Exhibit | undefined;
}

export function AttachmentCard({ form, savedExhibit }: AttachmentCardProps) {
  const device = useDevice();
  const [attachment, confidentiality] = useWatch({
    control: form.control,
    name: ['attachment', 'confidentiality'],
  });
  const attachFile = useAttachFile(form);
  const importDroppedFiles = useImportDroppedFiles();
  useFileDrop((files) =>
    files.length === 1 ? void attachFile(async () => files[0]) : importDroppedFiles(files),
  );

  const pickFile = async () => (await device.pickFiles({ multiple: false }))[0];
  const isSaved = savedExhibit?.attachment?.storedName === attachment?.storedName;
  const pickButtons = (
    <Inline>
      <Button label="Choose file" variant="outline" size="small" onPress={() => attachFile(pickFile)} />
      <Button
        label="Choose photo"
        variant="outline"
        size="small"
        onPress={() => attachFile(device.media.pickPhoto)}
      />
    </Inline>
  );

  return (
    <Card
      title="File"
      action={
        attachment && (
          <Button
            label="Remove file"
            variant="ghostRed"
            size="small"
            onPress={() => form.setValue('attachment', null)}
          />
        )
      }
    >
      {attachment ? (
        <AttachmentDetails
          attachment={attachment}
          confidentiality={getHigherConfidentiality(confidentiality, savedExhibit?.confidentiality ?? 'none')}
          viewerExhibitId={isSaved ? savedExhibit?.id : undefined}
        />
      ) : (
        <AppText variant="detail" color="secondary">
          A PDF, an image or any other file of up to {formatByteSize(MAX_ATTACHMENT_BYTES)}.{DROP_HINT}
        </AppText>
      )}
      {attachment ? <LabeledField label="Replace this file">{pickButtons}</LabeledField> : pickButtons}
    </Card>
  );
}
