import { Command } from 'commander';

import { parseConfig } from '../config';
import { startServer } from '../server';

export const serveCommand = new Command('serve')
  .description('Serve the API and the browser app (the default)')
  .action(async () => {
    const config = parseConfig(process.env);
    const server = await startServer(config);
    // npm passes on a signal that the terminal also sent, so a second one must not cut the first short.
    const stopping = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
    console.log(`Care Binder is running. Open ${server.address}`);
    if (config.PUBLIC_URL) console.log(`Its public address is ${config.PUBLIC_URL}`);
    console.log(`Its ${config.DATABASE_URL ? 'local files are' : 'data is'} in ${config.DATA_DIR}`);
    await stopping;
    await server.stop();
    process.exit(0);
  });
