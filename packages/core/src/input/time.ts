import type { ClockTime } from '../dates';
import { t } from '../i18n';
import { tidy, type Reading } from './typed';

export function readTime(typed: string): Reading<ClockTime> {
  const text = tidy(typed).replace('noon', '12pm').replace(/\s/g, '');
  const [, hours, minutes = '00', half] = text.match(/^(\d\d?)[:.h]?(\d\d)?(?::00)?(?:([ap])\.?m?\.?)?$/) ?? [];
  const hour = Number(hours);
  if (!hours || Number(minutes) > 59 || hour > 23 || (half === 'a' && hour > 12) || (half === 'p' && hour === 0)) {
    return { problem: t('common.input.time') };
  }
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}
