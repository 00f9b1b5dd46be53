import { useState } from 'react';
import type { Tone } from '../constants/palette';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Notice } from './Notice';

const INITIAL_COUNT = 6;
const INCREMENT = 50;

interface ListNoticeProps {
  message: string;
  items: readonly string[];
  tone?: Tone;
  icon?: IconName;
}

/** A notice that names the items that it is about. It renders nothing when there are none. */
export function ListNotice({ message, items, tone = 'warning', icon }: ListNoticeProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (items.length === 0) return null;
  const hiddenCount = items.length - visibleCount;
  const showMoreAction = {
    label: `Show more (${hiddenCount} left)`,
    onPress: () => setVisibleCount(visibleCount + INCREMENT),
  };
  return (
    <Notice message={message} tone={tone} icon={icon} actions={hiddenCount > 0 ? [showMoreAction] : []}>
      {items.slice(0, visibleCount).map((item, index) => (
        <AppText key={index} variant="label" color={tone}>
          {item}
        </AppText>
      ))}
    </Notice>
  );
}
