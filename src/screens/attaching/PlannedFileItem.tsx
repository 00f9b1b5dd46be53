import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import type { PlannedFile } from '../../rules/attaching/planAttachments';

const NOTES_BY_ACTION = {
  attach: null,
  replace: { text: 'Replaces the exhibit’s file.', color: 'warning' },
  keep: { text: 'Left out, because the exhibit has a file.', color: 'warning' },
  create: { text: 'Becomes a new exhibit.', color: 'success' },
  skip: { text: 'Left out until you choose its exhibit.', color: 'warning' },
} as const;

interface PlannedFileItemProps {
  plannedFile: PlannedFile;
  onPress: () => void;
}

export function PlannedFileItem({
  plannedFile: { file, exhibit, reason, action },
  onPress,
}: PlannedFileItemProps) {
  const note = NOTES_BY_ACTION[action];
  return (
    <Row
      title={file.name}
      facts={exhibit?.title ?? reason}
      leading={
        exhibit ? (
          <Tile text={exhibit.label} />
        ) : (
          <Tile icon={action === 'create' ? 'add' : 'help'} tone={note?.color} />
        )
      }
      trailing={<Icon name="chevron-forward" />}
      onPress={onPress}
    >
      {note && (
        <AppText variant="caption" color={note.color}>
          {note.text}
        </AppText>
      )}
    </Row>
  );
}
