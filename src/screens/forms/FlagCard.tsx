import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Inline } from '../../components/Inline';
import { TextField } from '../../components/inputs/TextField';
import type { Exhibit } from '../../types/exhibit';
import { isBlank } from '../../utils/text';

type Flag = Exhibit['flag'];

const NO_FLAG: Flag = { open: false, text: '' };

interface FlagCardProps {
  value: Flag;
  onChange: (flag: Flag) => void;
}

export function FlagCard({ value: { open, text }, onChange }: FlagCardProps) {
  const toggleOpen = () => onChange({ open: !open, text });

  if (!open && isBlank(text)) {
    return (
      <Card title="Flag">
        <Inline>
          <Button label="Add flag" icon="flag-outline" variant="outline" size="small" onPress={toggleOpen} />
        </Inline>
      </Card>
    );
  }

  return (
    <Card
      title="Flag"
      action={
        open ? <Badge label="Open" tone="warning" icon="flag" /> : <Badge label="Resolved" tone="success" />
      }
    >
      {open ? (
        <TextField
          label="Flag note"
          hint="Open flags are listed in the Command Center."
          multiline
          value={text}
          onChange={(nextText) => onChange({ open, text: nextText })}
        />
      ) : (
        <AppText color="secondary">{text}</AppText>
      )}
      <Inline>
        <Button
          label={open ? 'Mark resolved' : 'Reopen flag'}
          variant="outline"
          size="small"
          onPress={toggleOpen}
        />
        <Button label="Remove flag" variant="ghostRed" size="small" onPress={() => onChange(NO_FLAG)} />
      </Inline>
    </Card>
  );
}
