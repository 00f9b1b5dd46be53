import type { Device } from '../types/device';
import type { EditContext } from '../types/edit';
import { toCalendarDate } from '../utils/calendarDates';

export function createEditContext({ getCurrentTime, createId }: Device): EditContext {
  const time = getCurrentTime();
  return { now: time.toISOString(), today: toCalendarDate(time), createId };
}
