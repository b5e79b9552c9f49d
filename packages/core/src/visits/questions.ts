import { update, type BinderRecord, type Change } from '../records';

export type Question = BinderRecord<'question'>;

export function isOpen({ data }: Question): boolean {
  return data.status === 'open';
}

/** Without a visit, the question goes back to the pool. */
export function attach(question: Question, visitId: string | undefined): Change {
  return update(question, { visitId });
}

/** An answer that was written stays when the question is opened again. */
export function markAnswered(question: Question, isAnswered: boolean): Change {
  return update(question, { status: isAnswered ? 'answered' : 'open' });
}
