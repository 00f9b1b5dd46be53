import { useNavigation } from '@react-navigation/native';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListNotice } from '../../components/ListNotice';
import { ScrollPage } from '../../components/ScrollPage';
import { Tile } from '../../components/Tile';
import type { AppNavigation } from '../../types/navigation';

interface ImportResultProps {
  /** "12 exhibits" */
  countText: string;
  rejections: readonly string[];
  onImportAnotherSheet?: () => void;
}

export function ImportResult({ countText, rejections, onImportAnotherSheet }: ImportResultProps) {
  const navigation = useNavigation<AppNavigation>();
  return (
    <>
      <ScrollPage>
        <Card
          title={`${countText} imported`}
          action={<Tile variant="round" tone="success" icon="checkmark" />}
        >
          <AppText variant="detail" color="secondary">
            Next, add their PDFs and photos. Files are matched by the exhibit or Bates number in their names.
          </AppText>
          {onImportAnotherSheet && (
            <Button label="Import another sheet" variant="outline" onPress={onImportAnotherSheet} />
          )}
        </Card>
        <ListNotice tone="danger" message="Not imported:" items={rejections} />
      </ScrollPage>
      <ActionBar>
        <Button label="Attach files" icon="attach" onPress={() => navigation.replace('AttachFiles')} />
        <Button label="Done" variant="ghost" onPress={navigation.goBack} />
      </ActionBar>
    </>
  );
}
