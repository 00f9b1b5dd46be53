import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { defineStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { getActiveOutline } from '../../constants/palette';
import { RADIUS, SPACE } from '../../constants/scales';
import type { TimelineEvent } from '../../types/timelineEvent';
import { formatCalendarDate } from '../../utils/calendarDates';
import { isBlank } from '../../utils/text';
import { EventTags } from './EventTags';

const DOT_SIZE = 12;
const DOT_TOP = SPACE.md;

interface EventRowProps {
  event: TimelineEvent;
  isLast: boolean;
  isActive: boolean;
  onOpen: (eventId: string) => void;
}

export const EventRow = memo(function EventRow({ event, isLast, isActive, onOpen }: EventRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.track}>
        {!isLast && <View style={styles.rail} />}
        <View style={styles.dot} />
      </View>
      <Touchable onPress={() => onOpen(event.id)} style={[styles.content, isActive && styles.active]}>
        <AppText variant="label" color="tealText">
          {formatCalendarDate(event.date, event.precision)}
        </AppText>
        <AppText variant="cardTitle">{event.title}</AppText>
        {!isBlank(event.description) && (
          <AppText variant="detail" color="secondary" numberOfLines={4}>
            {event.description}
          </AppText>
        )}
        <EventTags event={event} />
      </Touchable>
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  track: { alignItems: 'center', width: DOT_SIZE },
  rail: { position: 'absolute', top: DOT_TOP, bottom: -DOT_TOP, width: 2, backgroundColor: palette.border },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: DOT_TOP,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.tealText,
  },
  content: {
    flex: 1,
    gap: 2,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  active: { backgroundColor: palette.card, boxShadow: getActiveOutline(palette) },
}));
