import { Button } from './Button';
import { MessageScreen } from './MessageScreen';

interface CrashNoticeProps {
  onRetry: () => void;
  onBack?: () => void;
}

/** It omits the error's text, which could hold case data on a mirrored screen. */
export function CrashNotice({ onRetry, onBack }: CrashNoticeProps) {
  return (
    <MessageScreen
      icon="warning-outline"
      message="This screen couldn’t be shown."
      detail="Everything that you saved is still on this device."
    >
      <Button label="Try again" onPress={onRetry} />
      {onBack && <Button label="Go back" variant="ghost" onPress={onBack} />}
    </MessageScreen>
  );
}
