import { expect, test } from 'vitest';

import { update } from '../../records';
import { sqlJsConnection } from '../../testing';
import { deviceWithProfile } from './fixtures';

/** Each statement takes a moment, as on a device, and is noted when it begins and ends. */
async function slowDevice() {
  const sql = await sqlJsConnection();
  const events = [];
  const slowed = (run) => async (text, parameters) => {
    const [verb] = text.trim().split(/\s/);
    events.push(`begin ${verb}`);
    await new Promise(setImmediate);
    const rows = await run(text, parameters);
    events.push(`end ${verb}`);
    return rows;
  };
  const device = await deviceWithProfile({ connect: async () => ({ all: slowed(sql.all), exec: slowed(sql.exec) }) });
  events.length = 0;
  return { ...device, events };
}

test('reads overlap, and a write waits for them', async () => {
  const { binder, profile, events } = await slowDevice();
  const read = () => binder.get('profile', profile.id);

  await Promise.all([read(), read(), binder.write([update(profile, { name: 'Samuel' })])]);

  expect(events.slice(0, 5)).toEqual(['begin SELECT', 'begin SELECT', 'end SELECT', 'end SELECT', 'begin BEGIN']);
});

test('a read sees every write asked for before it and none after, even when one fails', async () => {
  const { binder, profile } = await slowDevice();
  const name = async () => (await binder.get('profile', profile.id)).data.name;
  const rename = (to) => binder.write([update(profile, { name: to })]).catch(() => 'refused');

  const answers = await Promise.all([name(), rename('Samuel'), name(), rename(''), name(), rename('Sammy'), name()]);

  expect(answers).toEqual(['Sam', undefined, 'Samuel', 'refused', 'Samuel', undefined, 'Sammy']);
});
