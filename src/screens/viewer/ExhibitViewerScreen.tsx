import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { getConfidentialityLabel } from '../../rules/confidentiality';
import { formatBatesRange } from '../../rules/exhibits/bates';
import { getDisplayFile, parsePageParam } from '../../rules/presenting/pages';
import { findRecord } from '../../rules/records';
import { useCaseData } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { joinFacts } from '../../utils/text';
import { useShareAttachment } from '../exhibits/useShareAttachment';
import { PageViewer } from './PageViewer';

export function ExhibitViewerScreen({ navigation, route }: ScreenProps<'ExhibitViewer'>) {
  const caseId = useCaseData(({ details }) => details.id);
  const exhibit = useCaseData(({ exhibits }) => findRecord(exhibits, route.params.exhibitId));
  const shareAttachment = useShareAttachment();

  if (!exhibit?.attachment) {
    return (
      <Screen>
        <DetailHeader title={exhibit?.label ?? 'Exhibit'} onBack={navigation.goBack} />
        <EmptyState
          icon="document-outline"
          message={exhibit ? 'This exhibit has no file.' : 'This exhibit was deleted.'}
          detail={exhibit && 'Attach one in the exhibit’s form, and save it.'}
        />
      </Screen>
    );
  }

  const { attachment } = exhibit;
  const shareFile = () => shareAttachment(attachment, exhibit.confidentiality);
  return (
    <Screen>
      <DetailHeader
        title={joinFacts([exhibit.label, exhibit.title])}
        subtitle={joinFacts([getConfidentialityLabel(exhibit), formatBatesRange(exhibit)])}
        onBack={navigation.goBack}
        actions={<IconButton icon="share-outline" label="Share file" onPress={shareFile} />}
      />
      {attachment.kind === 'other' ? (
        <EmptyState
          icon="document-outline"
          message={attachment.originalName}
          detail="This kind of file opens in another app."
        >
          <Button label="Open in another app" icon="share-outline" onPress={shareFile} />
        </EmptyState>
      ) : (
        <PageViewer
          key={`${attachment.storedName}:${route.params.page}`}
          exhibit={exhibit}
          file={getDisplayFile(caseId, attachment)}
          initialPageNumber={parsePageParam(exhibit, route.params.page)}
        />
      )}
    </Screen>
  );
}
