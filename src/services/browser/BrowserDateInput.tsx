import { parse } from 'date-fns/parse';
import { usePalette } from '../../components/theme';
import { FONT_FAMILY, INPUT_HEIGHT, RADIUS, SPACE, TEXT_STYLES } from '../../constants/scales';
import type { DateInputProps } from '../../types/device';
import { toCalendarDate } from '../../utils/calendarDates';

/** A browser reads the typed year "26" as the year 26. */
function expandTwoDigitYear(date: string): string {
  return toCalendarDate(parse(date.slice(2), 'yy-MM-dd', new Date()));
}

/** The native date picker renders nothing in a browser. */
export function BrowserDateInput({ label, value, onChange }: DateInputProps) {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      onBlur={() => value?.startsWith('00') && onChange(expandTwoDigitYear(value))}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        minHeight: INPUT_HEIGHT,
        padding: `0 ${SPACE.md}px`,
        border: `1px solid ${palette.inputEdge}`,
        borderRadius: RADIUS.control,
        background: palette.well,
        color: palette.text,
        colorScheme: palette.scheme,
        fontFamily: FONT_FAMILY.regular,
        fontSize: TEXT_STYLES.body.fontSize,
      }}
    />
  );
}
