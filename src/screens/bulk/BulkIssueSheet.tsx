import { useState } from 'react';
import { Button } from '../../components/Button';
import { ModalPanel } from '../../components/ModalPanel';
import { IssueField } from '../forms/IssueField';

interface BulkIssueSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  onAdd: (issueIds: string[]) => void;
  onRemove: (issueIds: string[]) => void;
}

export function BulkIssueSheet({ onAdd, onRemove, ...panelProps }: BulkIssueSheetProps) {
  const [issueIds, setIssueIds] = useState<string[]>([]);
  const isEmpty = issueIds.length === 0;
  return (
    <ModalPanel
      {...panelProps}
      onHidden={() => setIssueIds([])}
      footer={
        <>
          <Button label="Add issues" disabled={isEmpty} onPress={() => onAdd(issueIds)} />
          <Button
            label="Remove issues"
            variant="ghost"
            disabled={isEmpty}
            onPress={() => onRemove(issueIds)}
          />
        </>
      }
    >
      <IssueField value={issueIds} onChange={setIssueIds} />
    </ModalPanel>
  );
}
