import { json } from 'node:stream/consumers';

import { serve } from '@/scripts/serve';

import { createAnalytics } from './client';

const CONSENT = {
  collection: true,
  overseasTransfer: true,
  anonymousId: 'anon',
  noticeVersion: '1',
  decidedAt: '',
};

let server, received, answer;

beforeEach(async () => {
  received = [];
  answer = (response) => response.end();
  server = await serve(async (request, response) => {
    received.push(await json(request));
    answer(response);
  });
});
afterEach(() => server.close());

function client(consent, options = {}) {
  const analytics = createAnalytics({
    endpoint: server.url,
    noticeVersion: '1',
    isOnline: async () => true,
    ...options,
  });
  analytics.setConsent(consent);
  analytics.track('app_opened');
  return analytics;
}

test('an accepted batch holds the id and the events, and is sent once', async () => {
  const analytics = client(CONSENT);
  analytics.track('screen_viewed', { screen: 'Home' });
  await analytics.flush();
  await analytics.flush();
  expect(received).toEqual([
    {
      anonymousId: 'anon',
      events: [
        { name: 'app_opened', props: {} },
        { name: 'screen_viewed', props: { screen: 'Home' } },
      ],
    },
  ]);
});

test.each([
  ['refused', (response) => response.writeHead(503).end()],
  ['cut off', (response) => response.destroy()],
  ['left hanging', () => {}],
])('a batch that is %s is dropped silently', async (_, failing) => {
  const working = answer;
  answer = failing;
  const analytics = client(CONSENT, { timeoutMs: 1_500 });
  await analytics.flush();
  answer = working;
  analytics.track('widget_used');
  await analytics.flush();
  expect(received.map(({ events }) => events.map(({ name }) => name))).toEqual([
    ['app_opened'],
    ['widget_used'],
  ]);
});

test.each([
  ['no answer', null],
  ['only the first box', { ...CONSENT, overseasTransfer: false }],
  ['only the second box', { ...CONSENT, collection: false }],
  ['consent to an older notice', { ...CONSENT, noticeVersion: '0' }],
])('with %s nothing is sent, not even after a later yes', async (_, consent) => {
  const analytics = client(consent);
  await analytics.flush();
  analytics.setConsent(CONSENT);
  await analytics.flush();
  expect(received).toEqual([]);
});

test('withdrawing empties the queue, even while a flush is starting', async () => {
  const analytics = client(CONSENT);
  const flushing = analytics.flush();
  analytics.setConsent(null);
  await flushing;
  analytics.setConsent(CONSENT);
  await analytics.flush();
  expect(received).toEqual([]);
});

test('offline, the newest hundred events wait', async () => {
  let online = false;
  const analytics = client(CONSENT, { isOnline: async () => online });
  for (let count = 0; count < 150; count++) analytics.track('desk_clock_opened');
  await analytics.flush();
  expect(received).toEqual([]);
  online = true;
  await analytics.flush();
  expect(received[0].events).toEqual(Array(100).fill({ name: 'desk_clock_opened', props: {} }));
});
