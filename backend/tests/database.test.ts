import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { parseConfig } from '../src/config';
import { TABLES } from '../src/db/database';
import { migrate } from '../src/db/migrate';
import { openScene } from './support/scene';

const { db } = (await openScene()).services;
const TYPES: Record<string, string> = {
  String: 'text',
  Int: 'int4',
  BigInt: 'int8',
  Boolean: 'bool',
  DateTime: 'timestamptz',
};

test('the migrations make exactly the columns of the Prisma schema', async () => {
  const schema = readFileSync(new URL('../prisma/schema.prisma', import.meta.url), 'utf8');
  const declared = [...schema.matchAll(/^model \w+ \{(.*?)@@map\("(\w+)"\)/gms)].flatMap(([, fields, table]) =>
    [...fields!.matchAll(/^ +(\w+) +(String|Int|BigInt|Boolean|DateTime)(\??)(.*)$/gm)].map(
      ([, name, type, optional, rest]) =>
        [
          table,
          /@map\("(\w+)"\)/.exec(rest!)?.[1] ?? name,
          rest!.includes('@db.Uuid') ? 'uuid' : TYPES[type!],
          optional ? 'YES' : 'NO',
        ].join(),
    ),
  );
  const made = await db.query<{
    line: string;
  }>(`SELECT concat_ws(',', table_name, column_name, udt_name, is_nullable) AS line
    FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'migrations'`);
  expect(made.map(({ line }) => line).sort()).toEqual(declared.sort());
  expect(new Set(declared.map((line) => line.split(',')[0]))).toEqual(new Set(TABLES));
});

test('a database from a newer release is refused', async () => {
  await db.script("INSERT INTO migrations (name) VALUES ('9999-later.sql')");
  await expect(migrate(db)).rejects.toThrow('newer Care Binder');
});

test.each([
  [{ HOST: '0.0.0.0' }, 'SIGNUP is needed'],
  [{ TRUST_PROXY: 'true' }, 'SIGNUP is needed'],
  [{ DATABASE_URL: 'postgresql://localhost/binder' }, 'TOKEN_SECRET is needed'],
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ SIGNUP: 'everyone' }, 'SIGNUP must be open, or a list of emails'],
  [{ TRUST_PROXY: 'my proxy', SIGNUP: 'open' }, 'TRUST_PROXY must be true'],
])('the settings %j are refused with their cause', (settings, cause) => {
  expect(() => parseConfig(settings)).toThrow(cause);
});
