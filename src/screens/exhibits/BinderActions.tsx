import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import type { AppNavigation } from '../../types/navigation';
import type { ExhibitSelection } from './useExhibitSelection';

interface BinderActionsProps {
  selection: ExhibitSelection;
  hasExhibits: boolean;
  isWide: boolean;
}

export function BinderActions({ selection, hasExhibits, isWide }: BinderActionsProps) {
  const navigation = useNavigation<AppNavigation>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (selection.isSelecting) {
    return (
      <Button
        label="Done"
        accessibleName="Done selecting"
        variant="onBand"
        size="small"
        onPress={selection.stopSelecting}
      />
    );
  }

  const importItems: MenuItem[] = [
    { label: 'Import list', icon: 'grid-outline', onPress: () => navigation.navigate('ImportExhibits') },
    { label: 'Attach files', icon: 'attach-outline', onPress: () => navigation.navigate('AttachFiles') },
  ];
  const menuItems: MenuItem[] = [
    ...importItems,
    { label: 'Numbering', icon: 'pricetags-outline', onPress: () => navigation.navigate('Numbering') },
    {
      label: 'Check files',
      icon: 'shield-checkmark-outline',
      onPress: () => navigation.navigate('FileCheck'),
    },
  ];
  const showsImportButtons = hasExhibits && isWide;

  return (
    <>
      {showsImportButtons &&
        importItems.map((item) => <Button key={item.label} {...item} variant="onBand" size="small" />)}
      {hasExhibits && (
        <Button label="Select" variant="onBand" size="small" onPress={() => selection.selectExhibits([])} />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label="Binder actions"
        variant="onBand"
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title="Binder actions"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={menuItems}
      />
    </>
  );
}
