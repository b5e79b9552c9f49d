import type { CalendarDate, Instant } from '../dates';
import type { Binder } from '../store';
import { readHistory } from './history';
import { isOpen, type Question } from './questions';
import { isAhead, isToday, soonestFirst, visitStatus, type Visit } from './status';

/** Far enough back to find a hospital stay that is still going on. */
const RECENT_VISITS = 10;

export interface AgendaRecords {
  visits: Visit[];
  questions: Question[];
  unreadableQuestions: number;
}

export interface PlannedVisit {
  visit: Visit;
  /** Its open questions. */
  questions: Question[];
}

export interface Agenda {
  /** Today's visits and those to come, soonest first, without the cancelled. */
  ahead: PlannedVisit[];
  /** The first that has not started. */
  next?: Visit;
  /** Open questions that no visit ahead holds. */
  pool: Question[];
}

export async function readAgenda(binder: Binder, profileId: string, today: CalendarDate): Promise<AgendaRecords> {
  const [visits, questions] = await Promise.all([
    readHistory(binder, profileId, today, { limit: RECENT_VISITS }),
    binder.list(profileId, 'question', { facet: 'open' }),
  ]);
  return { visits: visits.records, questions: questions.records, unreadableQuestions: questions.unreadable };
}

/**
 * A question left open by a past, cancelled or deleted visit is in the pool because of how it is read. Nothing is
 * written, so devices cannot conflict over it, and it returns to its visit if that is rescheduled or restored.
 */
export function agendaOf({ visits, questions }: Pick<AgendaRecords, 'visits' | 'questions'>, now: Instant): Agenda {
  const ahead = visits
    .filter(({ data }) => isAhead(data, now))
    .sort(soonestFirst)
    .map((visit): PlannedVisit => ({ visit, questions: [] }));
  const held = new Map<string | undefined, Question[]>(ahead.map((planned) => [planned.visit.id, planned.questions]));
  const pool: Question[] = [];
  for (const question of questions.filter(isOpen)) (held.get(question.data.visitId) ?? pool).push(question);
  return { ahead, pool, next: ahead.find(({ visit }) => visitStatus(visit.data, now) === 'upcoming')?.visit };
}

/** What the Binder shows first: all of today's visits, and the next one if it is on another day. */
export function nearestVisits({ ahead, next }: Agenda, now: Instant): PlannedVisit[] {
  return ahead.filter(({ visit }) => visit === next || isToday(visit.data, now));
}
