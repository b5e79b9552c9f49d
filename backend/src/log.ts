import { pino, type DestinationStream, type Logger } from 'pino';

import { codesOf } from './errors';

export type Log = Logger;

/** Never the message: a database or parser error can quote health data. */
function describe(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '' } = error;
  const frames = stack.slice(stack.indexOf(message) + message.length).split('\n');
  return {
    type: name,
    codes: codesOf(error),
    at: frames.filter((line) => /^ +at /.test(line)).map((line) => line.trim()),
  };
}

/** Pino's own destination retries a failed write for ever, which hangs a server whose log is on a full disk. */
export function createLog(level: string, destination: DestinationStream = process.stdout): Log {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describe, req: () => undefined, res: () => undefined },
      hooks: {
        // Fastify and its plugins use an error's message as the line's own, so that is replaced too.
        logMethod([first, ...rest], write) {
          const error: unknown = first instanceof Error ? first : (first as { err?: unknown } | undefined)?.err;
          if (!(error instanceof Error)) return write.call(this, first, ...rest);
          const isOwnWording = typeof rest[0] === 'string' && !rest[0].includes(error.message);
          return write.call(this, first, isOwnWording ? rest[0] : 'Failed');
        },
      },
    },
    destination,
  );
}
