import { AssistantPage } from '../pages/AssistantPage';
import { expect, expectAccessible, test as base } from '../support';

const test = base.extend<{ sam: string; assistant: AssistantPage }>({
  sam: async ({ account }, use) => {
    await account.subscribe();
    const sam = await account.addProfile({ dateOfBirth: `${new Date().getFullYear() - 8}-01-01` });
    await account.add(sam, 'diagnosis', { name: 'Asthma *severe* <b', notes: 'A private note' });
    await account.add(sam, 'medication', { name: 'Budesonide', dose: '1 vial', frequency: 'Daily' });
    await account.add(sam, 'journalEntry', {
      category: 'sleep',
      occurredAt: new Date().toISOString(),
      note: 'Private',
    });
    await use(sam);
  },
  assistant: async ({ account, device, page, sam }, use) => {
    await device.signIn(account);
    await use(await new AssistantPage(page).open(sam));
  },
});

test('Acceptance check 10: emergency words get the emergency text and no model reply', async ({ assistant, page }) => {
  await assistant.send('he is not breathing');

  const alert = page.getByRole('alert');
  await expect(alert).toContainText('Call emergency services');
  await expect(alert.getByRole('button', { name: 'Call 911' })).toBeVisible();
  await expect(assistant.box).toHaveValue('he is not breathing');
  await expect(assistant.replies).toHaveCount(0);
  expect(assistant.requests).toEqual([]);
  await expectAccessible(page);

  await assistant.press('Open Emergency');
  await expect(page).toHaveURL(/\/emergency$/);
  await page.getByRole('tab', { name: 'Assistant' }).click();
  await expect(assistant.box).toHaveValue('he is not breathing');
});

test('a chip sends the four summary fields alone, and its questions are saved once', async ({
  account,
  assistant,
  device,
  page,
}) => {
  await assistant.press('Prepare for my next visit');

  await expect(assistant.replies).toHaveCount(1);
  const summary = { diagnoses: ['Asthma *severe* <b'], medications: ['Budesonide'], journalCategories: ['sleep'] };
  expect(assistant.requests).toEqual([
    { message: 'Prepare for my next visit', summary: { ageYears: expect.any(Number), ...summary } },
  ]);
  await expect(page.getByRole('heading', { name: 'Questions you could ask' })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Asthma *severe* <b' })).toBeVisible();
  await expectAccessible(page);

  await assistant.press('Save these 6 to Questions');
  await expect(page.getByRole('button', { name: 'View Questions' })).toBeVisible();
  await device.goOffline();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Questions you could ask' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View Questions' })).toBeVisible();
  await device.goOnline();
  await device.sync();
  const questions = (await account.records('question')).map(({ data }) => data);
  expect(questions).toHaveLength(6);
  expect(questions).toContainEqual({
    text: 'Has anything changed in the plan for Asthma *severe* <b?',
    status: 'open',
    source: 'assistant',
  });
});

test('a dosing question is declined, and can be saved for the provider', async ({ account, assistant, page }) => {
  await assistant.send('How much Tylenol can I give him?');

  await expect(page.getByText('I can’t answer questions about doses')).toBeVisible();
  await expect(assistant.box).toHaveValue('');
  await assistant.press('Save to Questions');
  await expect
    .poll(() => account.records('question'))
    .toMatchObject([{ data: { text: 'How much Tylenol can I give him?' } }]);
});

test('offline, emergency words are still caught, and another message waits for a retry', async ({
  assistant,
  device,
  page,
}) => {
  await device.goOffline();
  await assistant.send('SE ESTÁ PONIENDO MORADO');
  await expect(page.getByRole('alert')).toContainText('Call emergency services');

  await assistant.send('What should I write down about sleep?');
  await expect(page.getByRole('alert')).toContainText('could not reach the server');
  await expect(assistant.box).toHaveValue('What should I write down about sleep?');

  await device.goOnline();
  await assistant.press('Try again');
  await expect(page.getByRole('heading', { name: 'What to track' })).toBeVisible();
  await expect(assistant.replies).toHaveCount(1);
  await expect(assistant.box).toHaveValue('');
});

test('past 30 messages the limit shows, and emergency words are still caught', async ({ account, assistant, page }) => {
  const summary = { ageYears: 7, diagnoses: [], medications: [], journalCategories: [] };
  for (let sent = 0; sent < 30; sent++) await account.api.askAssistant({ message: 'Hello', summary });

  await assistant.send('One more');
  await expect(page.getByRole('alert')).toContainText('up to 30 messages a day');
  await expect(assistant.box).toHaveValue('One more');

  await assistant.send('she won’t wake up');
  await expect(page.getByRole('alert')).toContainText('Call emergency services');
});

test('a refusal for want of a subscription shows the paywall, and the message outlasts it', async ({
  account,
  assistant,
  page,
}) => {
  await assistant.box.fill('What should I bring?');
  // It lapses as the message leaves, so that only the refusal can tell the app.
  await page.route('**/assistant', (route) => account.subscribe(false).then(() => route.continue()), { times: 1 });
  await assistant.press('Send');

  await expect(page.getByText('The assistant needs a subscription')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call 911' })).toBeVisible();
  await assistant.press('Turn on subscription');
  await expect(assistant.box).toHaveValue('What should I bring?');
});

test('a reply shows no image and no link', async ({ account, device, page, sam, server }) => {
  const text = `See ![scan](${server.url}/scan.png), [this](${server.url}/page) and <img src="/scan.png">`;
  await account.add(sam, 'assistantMessage', {
    role: 'assistant',
    text: `# Title\n${text}`,
    createdAt: new Date().toISOString(),
  });
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await device.signIn(account);
  await new AssistantPage(page).open(sam);

  await expect(page.getByRole('heading', { name: 'Title' })).toBeVisible();
  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
  expect(fetched.filter((url) => url.includes('scan.png'))).toEqual([]);
});
