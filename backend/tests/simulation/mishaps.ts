import { OfflineError, TooLargeError } from '@care-binder/core/api';

import type { Move } from './world';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const CLOCK_ERRORS = [0, -5 * MINUTE, 5 * MINUTE, -DAY, DAY, -3650 * DAY, 3650 * DAY];

/** Starts a sync, or moves its request to the server, or its answer to the phone. Anything can happen in between. */
export const advanceSync: Move = async (world, phone) => {
  const { flight } = phone;
  if (!flight) await phone.startSync();
  else if (flight.answer) await phone.receive(flight.answer);
  else flight.answer = await world.deliver(flight.request);
};

const MOST_STEPS_IN_A_SYNC = 500;

export const finishSync: Move = async (world, phone) => {
  let steps = 0;
  do {
    if (++steps > MOST_STEPS_IN_A_SYNC) throw new Error(`The sync of ${phone.name} never ends`);
    await advanceSync(world, phone);
  } while (phone.flight);
};

/** Loses the request, or the reply if the server has answered. The request may still turn up later. */
export const loseConnection: Move = async (world, phone) => {
  if (!phone.flight) await phone.startSync();
  const { request, answer } = phone.flight!;
  if (!answer && world.random.chance(0.5)) await world.deliver(request);
  if (world.random.chance(0.6)) world.strays.push(request);
  await phone.receive(new OfflineError());
};

export const meetProxyLimit: Move = async (_, phone) => {
  if (phone.flight?.request.changes.length && !phone.flight.answer) await phone.receive(new TooLargeError());
};

/** A late or repeated request. Nobody hears its answer. */
export const deliverStray: Move = async (world) => {
  const request = world.random.pick(world.strays);
  if (request) await world.deliver(request);
};

export const jumpClock: Move = async (world, phone) => {
  phone.clockError = world.random.pick(CLOCK_ERRORS);
};

export const restart: Move = async (world, phone) => {
  if (phone.flight) world.strays.push(phone.flight.request);
  phone.launch();
  await phone.store.replica.owner();
};

export const changeSubscription: Move = (world) => world.family.subscribe(world.random.chance(0.4));

export const backUpServer: Move = async (world) => void world.backups.push(await world.family.backUp());

export const restoreServer: Move = async (world) => world.random.pick(world.backups)();
