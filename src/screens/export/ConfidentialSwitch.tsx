import { SwitchField } from '../../components/inputs/SwitchField';
import { Notice } from '../../components/Notice';

interface ConfidentialSwitchProps {
  value: boolean;
  onChange: (includesConfidential: boolean) => void;
}

export function ConfidentialSwitch({ value, onChange }: ConfidentialSwitchProps) {
  return (
    <>
      <SwitchField
        label="Include confidential items"
        hint="Turns off when you leave this screen."
        value={value}
        onChange={onChange}
      />
      {value && (
        <Notice
          tone="confidential"
          icon="lock-open-outline"
          message="Items marked Confidential or Attorneys’ Eyes Only go in the file. Check who may receive it."
        />
      )}
    </>
  );
}
