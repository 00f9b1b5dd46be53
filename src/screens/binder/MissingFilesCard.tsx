import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { TruncatedList } from '../../components/TruncatedList';
import type { CourtExhibit } from '../../types/courtCase';
import type { AppNavigation } from '../../types/navigation';
import { formatCount } from '../../utils/text';

interface MissingFilesCardProps {
  exhibits: readonly CourtExhibit[];
}

export function MissingFilesCard({ exhibits }: MissingFilesCardProps) {
  const navigation = useNavigation<AppNavigation>();
  return (
    <Card title={`${formatCount(exhibits.length, 'exhibit needs', 'exhibits need')} a file`}>
      <Notice
        tone="danger"
        message="The jury set can’t be made until every admitted exhibit has its file. For a physical exhibit, attach a photo of it."
      />
      <TruncatedList
        items={exhibits}
        renderItem={({ id, label, description, file }) => (
          <Row
            key={id}
            variant="flat"
            title={description}
            facts={file ? 'Its file is missing from this device' : 'No file attached'}
            leading={<Tile text={label} tone="danger" />}
            trailing={<Icon name="chevron-forward" />}
            onPress={() => navigation.navigate('ExhibitForm', { exhibitId: id })}
          />
        )}
      />
    </Card>
  );
}
