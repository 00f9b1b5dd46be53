import type { PropsWithChildren } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListNotice } from '../../components/ListNotice';
import { Notice } from '../../components/Notice';
import { ScrollPage } from '../../components/ScrollPage';
import { Tile } from '../../components/Tile';
import type { AttachmentPlan } from '../../rules/attaching/planAttachments';
import type { StoreResult } from '../../services/attachments/bulkAttachments';
import { formatCount } from '../../utils/text';

interface AttachResultProps extends PropsWithChildren {
  plan: AttachmentPlan;
  result: StoreResult;
  onChooseMore: () => void;
  onDone: () => void;
}

/** `children` report the files that failed. */
export function AttachResult({ plan, result, onChooseMore, onDone, children }: AttachResultProps) {
  const skippedFiles = plan.unmatchedFiles.filter(({ action }) => action === 'skip');
  return (
    <>
      <ScrollPage>
        <Card
          title={`${formatCount(result.storedFiles.length, 'file')} attached`}
          action={<Tile variant="round" tone="success" icon="checkmark" />}
        />
        {result.isCancelled && (
          <Notice message="You canceled the rest. Choose the same files again to continue." />
        )}
        {children}
        <ListNotice message="Not matched to an exhibit:" items={skippedFiles.map(({ file }) => file.name)} />
        <ListNotice
          message="No file was found for:"
          items={plan.exhibitsWithoutFile.map(({ label, title }) => `${label} ${title}`)}
        />
      </ScrollPage>
      <ActionBar>
        <Button label="Done" onPress={onDone} />
        <Button label="Attach more files" variant="ghost" onPress={onChooseMore} />
      </ActionBar>
    </>
  );
}
