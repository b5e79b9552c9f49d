import { expect, test } from '../support';

test('the demo command, run beside the server, prints the sign-in of a whole invented binder', async ({
  account,
  device,
  page,
  server,
}) => {
  const [, email = '', password = ''] = /Email: +(\S+)\s+Password: +(\S+)/.exec(await server.command('demo')) ?? [];

  await device.signIn({ email, password });
  await expect(page.getByText('Maya Okafor (invented)')).toBeVisible();
  account.token = (await account.api.signIn({ email, password })).token;
  expect(await account.api.getEntitlement()).toMatchObject({ active: true });
  const documents = await account.records('document');
  expect(documents.filter(({ file, data }) => file?.sha256 === data.sha256)).toHaveLength(30);
  expect(await (await account.fetch(`/documents/${documents[0]!.id}/file`)).text()).toMatch(/^%PDF/);
});
