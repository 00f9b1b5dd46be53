import {
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInHour,
  secondsInMinute,
} from 'date-fns/constants';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Never negative, because the device's clock can be set back between two timestamps. */
export function getElapsedMs(startedAt: string, endedAt: string): number {
  return Math.max(0, Date.parse(endedAt) - Date.parse(startedAt));
}

export function roundToMinutes(durationMs: number): number {
  return Math.round(durationMs / millisecondsInMinute);
}

/** `formatHoursAndMinutes(370)` returns "6:10". The sign is dropped. */
export function formatHoursAndMinutes(minutes: number): string {
  const magnitude = Math.abs(minutes);
  return `${Math.floor(magnitude / minutesInHour)}:${padTwoDigits(magnitude % minutesInHour)}`;
}

/** `formatStopwatch(65_000)` returns "0:01:05". */
export function formatStopwatch(durationMs: number): string {
  const seconds = Math.floor(Math.max(0, durationMs) / millisecondsInSecond);
  const minutes = Math.floor(seconds / secondsInMinute);
  return `${formatHoursAndMinutes(minutes)}:${padTwoDigits(seconds % secondsInMinute)}`;
}
