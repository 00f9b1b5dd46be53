import { Icon } from './Icon';

interface CheckboxIconProps {
  isChecked: boolean;
  size: number;
}

export function CheckboxIcon({ isChecked, size }: CheckboxIconProps) {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={size}
      color={isChecked ? 'tealText' : 'inputEdge'}
    />
  );
}
