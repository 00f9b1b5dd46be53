import { useRef } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { ModalPanel } from './ModalPanel';
import { Row } from './Row';
import { Tile } from './Tile';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  items: MenuItem[];
}

/** Runs the chosen item after the sheet has closed, so that the item can open a picker or another sheet. */
export function MenuSheet({ title, isOpen, onClose, items }: MenuSheetProps) {
  const chosenItemRef = useRef<MenuItem | null>(null);

  function chooseItem(item: MenuItem) {
    chosenItemRef.current = item;
    onClose();
  }

  function runChosenItem() {
    chosenItemRef.current?.onPress();
    chosenItemRef.current = null;
  }

  return (
    <ModalPanel title={title} isOpen={isOpen} onClose={onClose} onHidden={runChosenItem}>
      <View>
        {items.map((item) => (
          <Row
            key={item.label}
            variant="flat"
            title={item.label}
            leading={<Tile icon={item.icon} tone={item.isDestructive ? 'danger' : 'teal'} />}
            onPress={() => chooseItem(item)}
          />
        ))}
      </View>
    </ModalPanel>
  );
}
