import type { Services } from '../services';

/**
 * A command's work on the data. It runs in whichever process holds the database, so its input and output must be
 * JSON, and its paths absolute. An `OperatorError` reaches the person who typed the command.
 */
export type Task<Input = never, Output = unknown> = (services: Services, input: Input) => Promise<Output>;
