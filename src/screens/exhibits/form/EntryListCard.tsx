import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Inline';
import { defineStyles } from '../../../components/theme';
import { SPACE } from '../../../constants/scales';

interface EntryListCardProps {
  title: string;
  /** Lower case: "objection". */
  noun: string;
  entries: readonly { id: string }[];
  renderFields: (index: number) => ReactNode;
  onAdd: () => void;
  onRemove: (index: number) => void;
}

export function EntryListCard({ title, noun, entries, renderFields, onAdd, onRemove }: EntryListCardProps) {
  const styles = useStyles();
  return (
    <Card title={title}>
      {entries.map(({ id }, index) => (
        <View key={id} style={styles.entry}>
          {renderFields(index)}
          <Button
            label="Remove"
            accessibleName={`Remove ${noun} ${index + 1}`}
            icon="trash-outline"
            variant="ghostRed"
            size="small"
            style={styles.removeButton}
            onPress={() => onRemove(index)}
          />
        </View>
      ))}
      <Inline>
        <Button label={`Add ${noun}`} icon="add" variant="outline" size="small" onPress={onAdd} />
      </Inline>
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  entry: { gap: SPACE.lg, borderBottomWidth: 1, borderBottomColor: palette.border },
  removeButton: { alignSelf: 'flex-end', marginTop: -SPACE.md, marginBottom: SPACE.xs },
}));
