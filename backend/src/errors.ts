import { refusalMessage, type RefusalCode } from '@care-binder/core/api';

/** A call that the server declines. The error handler gives each code its status. */
export class Refusal extends Error {
  override name = 'Refusal';

  constructor(
    readonly code: RefusalCode,
    readonly fields?: Record<string, string>,
  ) {
    super(refusalMessage(code));
  }
}

/** Something that whoever runs the server can put right. Commands print its message, with no stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

const FULL = /^(ENOSPC|EDQUOT|53100|storage_full)$/;
// Node's network errors, Prisma's connection errors, and PostgreSQL's classes for connections, resources and shutdown.
const AWAY =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|P10(01|02|08|17)|P20(24|28|37)|(08|53|57)\w{3})$/;
// The driver gives these no code.
const AWAY_WORDS =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

interface Wrapper {
  code?: unknown;
  originalCode?: unknown;
  cause?: unknown;
  meta?: { driverAdapterError?: unknown };
}

/** An error's own code, then those of the errors that it wraps. */
export function codesOf(error: unknown): string[] {
  if (typeof error !== 'object' || !error) return [];
  const { code, originalCode, cause, meta } = error as Wrapper;
  const own = [code, originalCode].filter((each) => typeof each === 'string');
  return [...own, ...codesOf(cause ?? meta?.driverAdapterError)];
}

/** Tells a full disk and an absent database from a bug. */
export function faultOf(error: unknown): 'storage_full' | 'unavailable' | 'internal' {
  const codes = codesOf(error);
  if (codes.some((code) => FULL.test(code))) return 'storage_full';
  const isAway = codes.some((code) => AWAY.test(code)) || (error instanceof Error && AWAY_WORDS.test(error.message));
  return isAway ? 'unavailable' : 'internal';
}

/** What a command prints in place of a stack, for an error that whoever ran it can put right. */
export function wordsForOperator(error: unknown): string | undefined {
  if (error instanceof OperatorError) return error.message;
  if (faultOf(error) === 'storage_full') return 'The disk is full, or nearly so. Free some space, then try again.';
  // An error of the system, such as a folder that cannot be written, already names its cause.
  return error instanceof Refusal || (error instanceof Error && 'syscall' in error) ? error.message : undefined;
}
