import { i18n } from './i18n';

const AGE_UNITS = [
  ['years', 365 * 24 * 60],
  ['months', 30 * 24 * 60],
  ['days', 24 * 60],
  ['hours', 60],
  ['minutes', 1],
] as const;

/** Such as "2h". Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(time: string): string {
  const minutes = (Date.now() - Date.parse(time)) / 60_000;
  const unit = AGE_UNITS.find(([, size]) => minutes >= size);
  return unit
    ? i18n.t(`common.age.${unit[0]}`, { count: Math.floor(minutes / unit[1]) })
    : i18n.t('common.age.now');
}

/** HH:MM, with the date in front when it is not today. */
export function formatTime(epochMs: number): string {
  const isToday = new Date(epochMs).toDateString() === new Date().toDateString();
  return new Intl.DateTimeFormat(i18n.language, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    ...(!isToday && { month: 'short', day: 'numeric' }),
  }).format(epochMs);
}
