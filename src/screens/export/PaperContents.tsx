import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Inline } from '../../components/Inline';
import { defineStyles } from '../../components/theme';
import { TruncatedList } from '../../components/TruncatedList';
import { SPACE } from '../../constants/scales';
import { listPaperRows } from '../../rules/papers/papers';
import type { Paper } from '../../types/paper';
import type { PaperDefinition } from '../../types/paperDefinition';
import { formatCount, joinFacts } from '../../utils/text';

/** More than three lines can hold, so that a long passage is not laid out in full. */
const MAX_PREVIEW_LENGTH = 400;

function formatPreviewText(cells: readonly string[]): string {
  return joinFacts(cells).slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

/** A bare row number says nothing alone, so it shares its line with the next cell. */
function mergeRowNumber([firstCell = '', ...otherCells]: readonly string[]): string[] {
  if (!/^\d{1,3}$/.test(firstCell) || !otherCells[0]) return [firstCell, ...otherCells];
  return [`${firstCell}. ${otherCells[0]}`, ...otherCells.slice(1)];
}

interface PaperContentsProps {
  definition: PaperDefinition;
  paper: Paper;
  onEditColumns: () => void;
}

/** Shows the rows of the model that the encoders receive. */
export function PaperContents({ definition, paper, onEditColumns }: PaperContentsProps) {
  const styles = useStyles();
  const { body, notes } = paper;
  const rows = listPaperRows(paper).map(mergeRowNumber);
  return (
    <>
      {body.kind === 'table' && (
        <Card
          title="Columns"
          action={
            <Button
              label="Edit columns"
              icon="options-outline"
              variant="ghost"
              size="small"
              onPress={onEditColumns}
            />
          }
        >
          <Inline>
            {body.columns.map(({ heading }, index) => (
              <Badge key={index} label={heading} variant="tag" />
            ))}
          </Inline>
        </Card>
      )}
      {rows.length > 0 && (
        <Card
          title="What goes in"
          action={<Badge tone="teal" label={formatCount(rows.length, ...definition.rowNouns)} />}
        >
          {notes.length > 0 && (
            <AppText variant="detail" color="secondary">
              {notes.join('\n')}
            </AppText>
          )}
          <TruncatedList
            items={[...rows.entries()]}
            renderItem={([index, [firstCell = '', ...otherCells]]) => (
              <View key={index} style={styles.row}>
                <AppText variant={otherCells.length > 0 ? 'label' : 'detail'} numberOfLines={3}>
                  {formatPreviewText([firstCell])}
                </AppText>
                {otherCells.some(Boolean) && (
                  <AppText variant="detail" color="secondary" numberOfLines={3}>
                    {formatPreviewText(otherCells)}
                  </AppText>
                )}
              </View>
            )}
          />
        </Card>
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { paddingVertical: SPACE.sm, borderTopWidth: 1, borderTopColor: palette.border },
}));
