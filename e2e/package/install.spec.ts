import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Account, expect, test } from '../support';

const checkout = resolve(import.meta.dirname, '../..');
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--prefer-offline', '--loglevel=error'], { cwd, stdio: 'pipe' });

const installs = {
  'the tarball'(folder) {
    npm(checkout, 'pack', '--pack-destination', folder);
    npm(folder, 'install', '--global', '--prefix', folder, `./${readdirSync(folder)[0]}`);
    return join(folder, 'bin/care-binder');
  },
  // Minutes long, so CI leaves it out. It builds what is committed, not what is in the working tree.
  'a git URL'(folder) {
    npm(folder, 'install', '--prefix', folder, `git+${pathToFileURL(checkout)}`);
    return join(folder, 'node_modules/.bin/care-binder');
  },
};

test.describe.configure({ mode: 'default', timeout: 1_200_000 });

let folder;
test.beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'care-binder-install-'))));
test.afterEach(() => rmSync(folder, { recursive: true, force: true }));

for (const [source, install] of Object.entries(installs)) {
  test(`installed from ${source}, the command runs the whole product outside the checkout`, async ({
    newServer,
    newDevice,
  }) => {
    const command = install(folder);
    expect(execFileSync(command, ['--version'], { encoding: 'utf8' })).toMatch(/^\d+\.\d+\.\d+/);
    const server = await newServer({}, command).start();
    const account = await new Account(server).signUp();
    await account.addProfile();
    const device = await newDevice({ baseURL: server.url });

    await device.signIn(account);
    expect(await server.command('backup', join(folder, 'backup.zip'))).toContain('Records: 1.');
    await device.installed();
    await server.stop();
    await device.page.reload();

    await expect(device.page.getByText('Sam', { exact: true })).toBeVisible();
  });
}
