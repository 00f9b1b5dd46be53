import { useState } from 'react';
import { findRecords } from '../../rules/records';
import { toggleItem } from '../../utils/collections';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Row } from '../Row';
import { Tile } from '../Tile';
import { TruncatedList } from '../TruncatedList';
import { LabeledField, type FieldProps } from './LabeledField';
import { PickerSheet, type PickerSource } from './PickerSheet';

interface LinkFieldProps<Item> extends FieldProps<string[]> {
  source: PickerSource<Item>;
  /** The label of the button and the title of the picker: "Link exhibits". */
  pickLabel: string;
  /** A pick replaces the value and closes the picker. */
  isSingle?: boolean;
  onOpenItem?: (id: string) => void;
}

/** Lists the linked records and opens a searchable picker. */
export function LinkField<Item extends { id: string }>({
  source,
  pickLabel,
  isSingle,
  onOpenItem,
  value,
  onChange,
  ...labelProps
}: LinkFieldProps<Item>) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleLink(id: string) {
    onChange(isSingle && !value.includes(id) ? [id] : toggleItem(value, id));
    if (isSingle) setIsPickerOpen(false);
  }

  return (
    <LabeledField {...labelProps}>
      <TruncatedList
        items={findRecords(source.items, value)}
        renderItem={(item) => {
          const { title, facts, tile } = source.describeItem(item);
          return (
            <Row
              key={item.id}
              variant="flat"
              title={title}
              facts={facts}
              leading={<Tile {...tile} />}
              onPress={onOpenItem && (() => onOpenItem(item.id))}
              actions={
                <IconButton
                  icon="close"
                  label={`Unlink ${tile.text ?? title}`}
                  onPress={() => toggleLink(item.id)}
                />
              }
            />
          );
        }}
      />
      <Inline>
        <Button
          label={isSingle && value.length > 0 ? `Change ${labelProps.label.toLowerCase()}` : pickLabel}
          icon="link-outline"
          variant="outline"
          size="small"
          onPress={() => setIsPickerOpen(true)}
        />
      </Inline>
      <PickerSheet
        title={pickLabel}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        source={source}
        selectedIds={value}
        onToggle={toggleLink}
      />
    </LabeledField>
  );
}
