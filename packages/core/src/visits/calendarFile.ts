import { utcInstant } from '../dates';
import { t } from '../i18n';
import { formatVisitPurpose } from './wording';
import type { Visit } from './status';

// RFC 5545, written here because the `ics` package needs a global `crypto`, which Hermes lacks.

const LINE_BYTES = 75;
const USUAL_LENGTH_MS = 60 * 60 * 1000;
/** SEQUENCE counts seconds from here, so that it rises with each edit and fits in 32 bits. */
const SEQUENCE_START = Date.UTC(2020, 0);

function asText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u0085\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

function asMoment(moment: string | number): string {
  return utcInstant(new Date(moment)).replace(/[-:]|\.\d+/g, '');
}

/** Breaks between characters, never inside one. */
function folded(line: string): string {
  const encoder = new TextEncoder();
  let room = LINE_BYTES;
  return Array.from(line, (character) => {
    const { length } = encoder.encode(character);
    const fits = length <= room;
    room = (fits ? room : LINE_BYTES - 1) - length;
    return fits ? character : `\r\n ${character}`;
  }).join('');
}

/**
 * The visit as an .ics file. It keeps the visit's id, so that a calendar can move the event after a reschedule.
 * Notes and questions stay out: calendars are often shared.
 */
export function calendarFileOf({ id, updatedAt, data }: Visit, profileName: string): string {
  const start = Date.parse(data.startsAt);
  const end = data.endsAt && Date.parse(data.endsAt) > start ? data.endsAt : start + USUAL_LENGTH_MS;
  const title = asText(t('visits.calendar.event', { name: profileName, provider: data.provider }));
  const purpose = formatVisitPurpose(data);
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Care Binder//Visits//EN',
    'METHOD:PUBLISH',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${asMoment(updatedAt)}`,
    `SEQUENCE:${Math.max(0, Math.floor((Date.parse(updatedAt) - SEQUENCE_START) / 1000))}`,
    `DTSTART:${asMoment(start)}`,
    `DTEND:${asMoment(end)}`,
    `SUMMARY:${title}`,
    ...(data.location ? [`LOCATION:${asText(data.location)}`] : []),
    ...(purpose ? [`DESCRIPTION:${asText(purpose)}`] : []),
    `STATUS:${data.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${title}`,
    'TRIGGER:-P1D',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map((line) => `${folded(line)}\r\n`)
    .join('');
}
