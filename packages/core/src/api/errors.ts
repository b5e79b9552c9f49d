import { t } from '../i18n';
import { refusalMessage, refusalReply, type AnyRefusalCode, type RefusalReply } from './refusals';

/** No answer, or one that is not this API's, such as a Wi-Fi portal's page or a proxy's error page. */
export class OfflineError extends Error {
  override name = 'OfflineError';

  constructor() {
    super(t('api.offline'));
  }
}

/** A 413, from the server or from a proxy in front of it. */
export class TooLargeError extends Error {
  override name = 'TooLargeError';
}

/** The server itself said no, and why. */
export class RefusedError extends Error {
  override name = 'RefusedError';
  readonly status: number;
  readonly code: AnyRefusalCode;
  /** Messages by field name. */
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: RefusalReply) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export type ApiError = OfflineError | TooLargeError | RefusedError;

export function isRefusal(error: unknown, ...codes: AnyRefusalCode[]): error is RefusedError {
  return error instanceof RefusedError && (codes.length === 0 || codes.includes(error.code));
}

/** The value of a JSON text, or `undefined` for anything else. */
export function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** What an unsuccessful reply means. File transfers, which go around the client, use it too. */
export function errorOfReply(status: number, body: string): ApiError {
  const { data: refusal } = refusalReply.safeParse(jsonOf(body));
  if (status === 413) return new TooLargeError(refusal?.message ?? refusalMessage('too_large'));
  return refusal && status >= 400 ? new RefusedError(status, refusal) : new OfflineError();
}
