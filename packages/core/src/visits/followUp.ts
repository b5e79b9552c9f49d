import type { Change } from '../records';
import { attach, isOpen, type Question } from './questions';
import { isStay, visitTypeOf, type Visit, type VisitData } from './status';

/** Who and where, for another visit like this one. What follows a hospital stay is an appointment. */
export function sameProviderAndPlace(data: VisitData): Partial<VisitData> {
  const { provider, contactId, location, timeZone } = data;
  return { provider, contactId, location, timeZone, type: isStay(data.type) ? 'appointment' : visitTypeOf(data) };
}

export function followUpOf({ id, data }: Visit): Partial<VisitData> {
  return { ...sameProviderAndPlace(data), followsId: id };
}

/** Moves what a visit left open to its follow-up. */
export function bringAlong(questions: readonly Question[], followUpId: string): Change[] {
  return questions.filter(isOpen).map((question) => attach(question, followUpId));
}
