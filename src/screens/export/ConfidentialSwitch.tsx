import { SwitchField } from '../../components/inputs/SwitchField';
import { Notice } from '../../components/Notice';

interface ConfidentialSwitchProps {
  hint?: string;
  value: boolean;
  onChange: (includesConfidential: boolean) => void;
}

export function ConfidentialSwitch({
  hint = 'Turns off when you leave this screen.',
  value,
  onChange,
}: ConfidentialSwitchProps) {
  return (
    <>
      <SwitchField label="Include confidential items" hint={hint} value={value} onChange={onChange} />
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
