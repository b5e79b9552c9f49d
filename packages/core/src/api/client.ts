import axios, { type Method } from 'axios';
import type * as z from 'zod/mini';

import {
  doneReply,
  sessionReply,
  type ChangePasswordRequest,
  type ConfirmResetRequest,
  type DeleteAccountRequest,
  type DoneReply,
  type ResetRequest,
  type SessionReply,
  type SignInRequest,
  type SignUpRequest,
} from './account';
import { assistantReply, type AssistantReply, type AssistantRequest } from './assistant';
import { entitlementReply, type Entitlement, type EntitlementRequest } from './entitlement';
import { errorOfReply, jsonOf, OfflineError } from './errors';
import { healthReply, type Health } from './health';
import { syncReplyOutline, type SyncReply, type SyncRequest } from './sync';

const QUICK_CALL_MS = 15_000;
const SLOW_CALL_MS = 90_000;
const WORTH_COMPRESSING = 64 * 1024;

export interface ApiOptions {
  /** The server's address, without a trailing slash. */
  baseUrl: string;
  /** Read before every call. */
  token?: () => string | null | undefined | Promise<string | null | undefined>;
  /** React Native compresses text that is labelled gzip, and on Android takes that label off any other body. */
  gzipsItself?: boolean;
}

/** Where a file transfer goes. Transfers are the platform's own, so that bytes never pass through JavaScript. */
export interface Endpoint {
  url: string;
  headers: Record<string, string>;
}

/** Every call rejects with an `ApiError`. */
export interface Api {
  health(): Promise<Health>;
  signUp(body: SignUpRequest): Promise<SessionReply>;
  signIn(body: SignInRequest): Promise<SessionReply>;
  requestReset(body: ResetRequest): Promise<DoneReply>;
  /** Ends every session, so a sign-in follows. `eraseOthers` spares the device whose token goes with the call. */
  confirmReset(body: ConfirmResetRequest): Promise<DoneReply>;
  changePassword(body: ChangePasswordRequest): Promise<DoneReply>;
  signOut(): Promise<DoneReply>;
  deleteAccount(body: DeleteAccountRequest): Promise<DoneReply>;
  sync(body: SyncRequest): Promise<SyncReply>;
  getEntitlement(): Promise<Entitlement>;
  setEntitlement(body: EntitlementRequest): Promise<Entitlement>;
  askAssistant(body: AssistantRequest): Promise<AssistantReply>;
  uploadEndpoint(): Promise<Endpoint>;
  fileEndpoint(documentId: string): Promise<Endpoint>;
  exportEndpoint(): Promise<Endpoint>;
}

function gzipped(text: string): Promise<ArrayBuffer> {
  return new Response(new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'))).arrayBuffer();
}

/** A large sync shrinks to about a sixth, which matters on a phone's uplink. */
async function encode(
  body: object | undefined,
  path: string,
  gzipsItself: boolean,
): Promise<{ data?: unknown; headers?: object }> {
  if (!body) return {};
  const json = JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json' };
  if (path !== '/sync' || json.length < WORTH_COMPRESSING) return { data: json, headers };
  return { data: gzipsItself ? json : await gzipped(json), headers: { ...headers, 'Content-Encoding': 'gzip' } };
}

export function createApi({ baseUrl, token, gzipsItself = false }: ApiOptions): Api {
  // Replies arrive as text whatever their status, since only their content tells this server from a portal.
  const http = axios.create({ responseType: 'text', validateStatus: null, transformRequest: [] });

  async function endpoint(path: string): Promise<Endpoint> {
    const bearer = await token?.();
    return { url: baseUrl + path, headers: bearer ? { Authorization: `Bearer ${bearer}` } : {} };
  }

  function call<Reply>(
    method: Method,
    path: string,
    reply: z.ZodMiniType<Reply>,
    timeout = QUICK_CALL_MS,
  ): (body?: object) => Promise<Reply> {
    return async (body) => {
      const { url, headers: signedIn } = await endpoint(path);
      const response = await encode(body, path, gzipsItself)
        .then(({ data, headers }) =>
          http.request<string>({ url, method, data, timeout, headers: { ...signedIn, ...headers } }),
        )
        .catch(() => {
          throw new OfflineError();
        });
      const parsed = response.status < 300 ? reply.safeParse(jsonOf(response.data)) : undefined;
      if (!parsed?.success) throw errorOfReply(response.status, response.data);
      return parsed.data;
    };
  }

  return {
    health: () => call('GET', '/health', healthReply)(),
    signUp: call('POST', '/auth/signup', sessionReply),
    signIn: call('POST', '/auth/signin', sessionReply),
    requestReset: call('POST', '/auth/reset', doneReply),
    confirmReset: call('POST', '/auth/reset/confirm', doneReply),
    changePassword: call('POST', '/auth/password', doneReply),
    signOut: () => call('POST', '/auth/signout', doneReply)({}),
    deleteAccount: call('DELETE', '/account', doneReply, SLOW_CALL_MS),
    sync: call('POST', '/sync', syncReplyOutline, SLOW_CALL_MS),
    getEntitlement: () => call('GET', '/entitlement', entitlementReply)(),
    setEntitlement: call('PUT', '/entitlement', entitlementReply),
    askAssistant: call('POST', '/assistant', assistantReply, SLOW_CALL_MS),
    uploadEndpoint: () => endpoint('/documents'),
    fileEndpoint: (documentId) => endpoint(`/documents/${encodeURIComponent(documentId)}/file`),
    exportEndpoint: () => endpoint('/account/export'),
  };
}
