import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import type { Config } from './config';
import { holdData } from './control/hold';
import { codesOf, OperatorError } from './errors';
import { scheduleJobs } from './jobs';

/** How long calls under way get to finish. It is under the ten seconds that Docker allows. */
const GRACE_MS = 7000;

export interface RunningServer {
  address: string;
  stop(): Promise<void>;
}

function addressOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const held = await holdData(config);
  if (!held)
    throw new OperatorError(`Another Care Binder is using ${config.DATA_DIR}. Stop it, or set another DATA_DIR.`);

  const app = await buildApp(held.services);
  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await held.release();
    if (!codesOf(error).includes('EADDRINUSE')) throw error;
    throw new OperatorError(`Port ${config.PORT} is in use. Stop what is using it, or set another PORT.`);
  }
  const stopJobs = scheduleJobs(held.services);

  return {
    address: addressOf(app.server.address() as AddressInfo),
    async stop() {
      await stopJobs();
      // A connection that was busy when closing began would otherwise be kept alive after its reply.
      const idleCheck = setInterval(() => app.server.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      await app.close();
      clearInterval(idleCheck);
      clearTimeout(cutOff);
      await held.release();
    },
  };
}
