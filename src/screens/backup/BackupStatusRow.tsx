import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { getBackupStatus } from '../../rules/case/backupStatus';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';

export function BackupStatusRow() {
  const navigation = useNavigation<AppNavigation>();
  const { isCurrent, summary } = getBackupStatus(useCaseData((caseData) => caseData.details));
  return (
    <Row
      title="Back up this case"
      facts={summary}
      leading={<Tile icon="archive-outline" tone={isCurrent ? 'success' : 'warning'} />}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
