import { resolve } from 'node:path';

import { BILLING_MODES, email } from '@care-binder/core/api';
import envPaths from 'env-paths';
import * as z from 'zod';

import { OperatorError } from './errors';
import { BUILT_WEB_DIR } from './release';
import { isLoopback } from './utils/addresses';

const notAPort = 'must be a number from 0 to 65535';
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an address that starts with https:// or http://' });
const folder = z.string().transform((path) => resolve(path));
const commaList = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));
const hasAtSigns = (list: string[]): boolean => list.every((each) => each.includes('@'));

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(notAPort).int(notAPort).min(0, notAPort).max(65535, notAPort).default(3000),
  DATA_DIR: folder.default(envPaths('care-binder', { suffix: '' }).data),
  WEB_DIR: folder.default(BUILT_WEB_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://')
    .optional(),
  TOKEN_SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  S3_URL: webAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  PUBLIC_URL: webAddress.optional(),
  TRUST_PROXY: z
    .union([
      z.stringbool().transform((trusted) => (trusted ? ['loopback', 'uniquelocal'] : undefined)),
      commaList.pipe(
        z
          .array(z.string())
          .refine(
            (list) => list.every((each) => proxy.safeParse(each).success),
            'must be true, or the addresses of your proxies',
          ),
      ),
    ])
    .optional(),
  SIGNUP: z
    .union(
      [z.literal('open'), commaList.refine(hasAtSigns, { abort: true }).pipe(z.array(email))],
      'must be open, or a list of emails',
    )
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtps:// or smtp://' }).optional(),
  MAIL_FROM: z.string().optional(),
  BILLING: z.enum(BILLING_MODES, 'must be local or operator').optional(),
  ASSISTANT_URL: webAddress.optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_KEY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('warn'),
});

type Settings = z.output<typeof settings>;

export type Config = Settings & Required<Pick<Settings, 'SIGNUP' | 'BILLING'>>;

/** Whether anyone beyond this machine is meant to reach the server. */
export function isExposed({ HOST, PUBLIC_URL, TRUST_PROXY }: Settings): boolean {
  return Boolean(PUBLIC_URL ?? TRUST_PROXY) || !isLoopback(HOST);
}

function missingFrom(given: Settings): string[] {
  const needs: [when: unknown, name: keyof Settings, why: string][] = [
    [given.DATABASE_URL, 'TOKEN_SECRET', 'with DATABASE_URL. Make one with: openssl rand -hex 32'],
    [
      isExposed(given),
      'SIGNUP',
      'once others can reach the server. List the emails that may sign up, or set it to open',
    ],
    [given.S3_ACCESS_KEY, 'S3_URL', 'with S3_ACCESS_KEY'],
    [given.S3_URL, 'S3_ACCESS_KEY', 'with S3_URL'],
    [given.S3_URL, 'S3_SECRET_KEY', 'with S3_URL'],
    [given.SMTP_URL, 'MAIL_FROM', 'with SMTP_URL'],
    [given.ASSISTANT_URL, 'ASSISTANT_MODEL', 'with ASSISTANT_URL'],
  ];
  return needs.filter(([when, name]) => when && !given[name]).map(([, name, why]) => `${name} is needed ${why}`);
}

function refuse(problems: string[]): never {
  throw new OperatorError(['Check these settings:', ...problems].join('\n  '));
}

/** An empty value counts as unset, since that is what Compose passes for a missing one. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const parsed = settings.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) refuse(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`));
  const given = parsed.data;
  const missing = missingFrom(given);
  if (missing.length > 0) refuse(missing);
  return {
    ...given,
    SIGNUP: given.SIGNUP ?? 'open',
    BILLING: given.BILLING ?? (given.PUBLIC_URL || given.ASSISTANT_URL ? 'operator' : 'local'),
  };
}
