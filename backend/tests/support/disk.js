// Loaded into a server under test. Marker files in its working folder make its disk fail, and record its fsyncs.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { writeSync, fsyncSync, statfsSync } = fs;
const noSpace = () => Object.assign(new Error('No space left'), { code: 'ENOSPC' });

fs.statfsSync = (path) => ({ ...statfsSync(path), ...(fs.existsSync('nearly-full') && { bavail: 1 }) });

fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > 2 && fs.existsSync('full')) throw noSpace();
  return writeSync(descriptor, ...rest);
};

// Streams, and so uploads, write through these.
for (const name of ['write', 'writev']) {
  const write = fs[name];
  fs[name] = (...args) => (fs.existsSync('full') ? process.nextTick(args.at(-1), noSpace()) : write(...args));
}

fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  fs.rmSync('unflushed', { force: true });
};

syncBuiltinESMExports();
