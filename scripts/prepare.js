// npm runs `prepare` when it installs this package from a git URL, and the build belongs there. It also runs it after
// every install in a checkout, where a build would only be a delay, so that case does nothing.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { resolve, sep } from 'node:path';

const root = resolve(import.meta.dirname, '..');
const isInCheckout = (realpathSync(process.env.INIT_CWD ?? root) + sep).startsWith(root + sep);

if (!isInCheckout) {
  // The settings of the outer install, such as --global, are not meant for this one.
  const env = { ...process.env, npm_config_global: 'false', npm_config_prefix: root };
  execSync('node scripts/install.js && npm run build', { cwd: root, env, stdio: 'inherit' });
}
