// Loaded into a server under test. Marker files in its working folder make its disk fail, and record its fsyncs.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { writeSync, fsyncSync } = fs;
const { statfs } = fs.promises;

fs.promises.statfs = async (path) => ({ ...(await statfs(path)), ...(fs.existsSync('nearly-full') && { bavail: 1 }) });

fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > 2 && fs.existsSync('full')) throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  return writeSync(descriptor, ...rest);
};

fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  fs.rmSync('unflushed', { force: true });
};

syncBuiltinESMExports();
