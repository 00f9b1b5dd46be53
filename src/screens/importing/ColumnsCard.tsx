import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FoldedCard } from '../../components/FoldedCard';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Inline';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { ModalPanel } from '../../components/ModalPanel';
import { Row } from '../../components/Row';
import { useItemSheet } from '../../components/useItemSheet';
import { LIST_FIELD_LABELS } from '../../constants/exhibitList';
import { mapColumn } from '../../rules/importing/listColumns';
import type { ListColumn, ListTable } from '../../types/exhibitList';

const FIELD_CHOICES = { none: 'Not imported', ...LIST_FIELD_LABELS };
const MAX_SUMMARY_NAMES = 4;

interface ColumnsCardProps {
  table: ListTable;
  isFolded: boolean;
  onChange: (columns: ListColumn[]) => void;
}

/** An empty column has nothing to import, so it is not listed. */
function listFilledColumns({ columns, rows }: ListTable) {
  return columns.flatMap(({ heading, field }, index) => {
    const example = rows.find((row) => !row.skipReason && !row.rejectReason && row.cells[index])?.cells[
      index
    ];
    return example
      ? { index, field, example, name: heading.replace(/\s+/g, ' ') || `Column ${index + 1}` }
      : [];
  });
}

function summarizeColumns(columns: ReturnType<typeof listFilledColumns>): string {
  const omittedNames = columns.filter(({ field }) => field === null).map(({ name }) => name);
  const countText = `${columns.length - omittedNames.length} of ${columns.length} imported.`;
  if (omittedNames.length === 0) return `${countText} Open to check or change.`;
  const ending = omittedNames.length > MAX_SUMMARY_NAMES ? ' …' : '';
  return `${countText} Left out: ${omittedNames.slice(0, MAX_SUMMARY_NAMES).join(', ')}${ending}`;
}

export function ColumnsCard({ table, isFolded, onChange }: ColumnsCardProps) {
  const columns = useMemo(() => listFilledColumns(table), [table]);
  const { item: columnIndex = 0, isOpen, openSheet, closeSheet } = useItemSheet<number>();
  const editedColumn = columns.find(({ index }) => index === columnIndex);

  function chooseField(choice: keyof typeof FIELD_CHOICES) {
    closeSheet();
    onChange(mapColumn(table.columns, columnIndex, choice === 'none' ? null : choice));
  }

  const columnRows = (
    <View>
      {columns.map(({ index, name, example, field }) => (
        <Row
          key={index}
          variant="flat"
          title={name}
          facts={example}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => openSheet(index)}
        >
          <Inline>
            <Badge
              variant="tag"
              label={FIELD_CHOICES[field ?? 'none']}
              tone={field ? 'teal' : 'neutral'}
              icon={field ? 'arrow-forward' : 'close'}
            />
          </Inline>
        </Row>
      ))}
    </View>
  );

  return (
    <View>
      {isFolded ? (
        <FoldedCard title="Columns" summary={summarizeColumns(columns)}>
          {columnRows}
        </FoldedCard>
      ) : (
        <Card title="Columns">{columnRows}</Card>
      )}
      <ModalPanel title={editedColumn?.name ?? 'Column'} isOpen={isOpen} onClose={closeSheet}>
        <AppText variant="detail" color="secondary" numberOfLines={2}>
          For example: {editedColumn?.example}
        </AppText>
        <ChoiceField
          label="Import this column as"
          labels={FIELD_CHOICES}
          value={editedColumn?.field ?? 'none'}
          onChange={chooseField}
        />
      </ModalPanel>
    </View>
  );
}
