import { DAY_MS } from '@lamplike/rules';
import { act, screen } from '@testing-library/react-native';
import {
  createLamp,
  createMember,
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
  TEST_PASSWORD,
  VALID_QUESTION,
} from '../../support/factories';
import { VALID_CARD } from '../../support/modelServer';
import { pressLabel, TITLE_LABEL, typeText } from '../ask/renderAsk';
import { pressElement } from '../renderApp';
import { createServer, renderOnFake } from './renderOnFake';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createServer();
});

async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('sessions', () => {
  test('sign-up leads through onboarding to the empty Feed', async () => {
    await renderOnFake(server);

    await pressText('Create an account');
    await typeText('E-mail', 'sam@example.org');
    await typeText('Password', TEST_PASSWORD);
    await pressText('Create account');
    await typeText('Nickname', 'Sam');
    await pressText('Get started');

    await expectText('No questions yet — ask the first one');
  });

  test('sign-up hands its address back to sign-in', async () => {
    await renderOnFake(server);
    await pressText('Create an account');
    await typeText('E-mail', 'sam@example.org');

    await pressText('Sign in');

    expect(screen.getByLabelText('Forgot it?')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'sam@example.org',
    );
  });

  test('a mailed code leads a new address to onboarding', async () => {
    await renderOnFake(server);

    await pressText('E-mail me a code');
    await typeText('E-mail', 'sam@example.org');
    await pressText('Send code');
    await typeText(
      '6-digit code',
      server.mailer.getLatestCode('sam@example.org'),
    );
    await pressText('Continue');

    await expectText('What shall we call you?');
  });

  test('a stored session resumes while the server is unreachable', async () => {
    const adapter = () => Promise.reject(new Error('Network Error'));

    await renderOnFake({ ...server, adapter }, await createMember(server));

    expect(
      await screen.findByRole('heading', { name: 'Feed' }),
    ).toBeOnTheScreen();
  });

  test('a session that ends on the server returns to sign-in', async () => {
    const member = await createMember(server);
    await renderOnFake(server, member);
    await screen.findByText(/No questions yet/);

    await act(() => member.post('/auth/logout'));

    await expectText(/You were signed out/);
  });
});

describe('asking', () => {
  async function submitQuestion(member, title) {
    await renderOnFake(server, member);
    await pressText('Ask a question');
    await typeText(TITLE_LABEL, title);
    await typeText('Where do you get stuck?', VALID_QUESTION.body);
    await pressLabel('Physics');
    await pressText('Post');
  }

  test('a 5-character title shows an error and posts nothing', async () => {
    const member = await createMember(server);

    await submitQuestion(member, 'Volts');

    await expectText('Use at least 10 characters.');
    expect(await fetchBody(member, '/questions')).toMatchObject({ items: [] });
  });

  test('a valid question is posted and opens its thread', async () => {
    const member = await createMember(server);

    await submitQuestion(member, VALID_QUESTION.title);

    await expectText(
      /The AI guide will offer a starting point in about 10 minutes/,
    );
    expect(await fetchBody(member, '/questions')).toMatchObject({
      items: [VALID_QUESTION],
    });
  });
});

describe('an open thread', () => {
  let asker, guide, question;

  beforeEach(async () => {
    [asker, guide] = await createMembers(server, 2);
    question = await createQuestion(asker);
  });

  async function renderThread() {
    await renderOnFake(server, asker);
    await pressText(question.title);
    await screen.findByText(question.body);
  }

  test("shows another member's reply live", async () => {
    await renderThread();

    const reply = await act(() => createReply(guide, question));

    await expectText(reply.body);
  });

  test('replaces the waiting line with the labelled AI reply', async () => {
    await renderThread();
    await expectText(/No replies yet/);

    await act(async () => server.postAiReply(question, VALID_CARD));

    await expectText('AI guide — a starting point');
    expect(screen.queryByText(/No replies yet/)).toBeNull();
  });

  test('lights a lamp', async () => {
    await createReply(guide, question);
    await renderThread();

    await pressText('Light a lamp · 0');

    await expectText('Lit · 1');
    expect(await fetchBody(guide, '/me')).toMatchObject({ lampsReceived: 1 });
  });

  test('restores a lamp that the server refuses to unlight', async () => {
    await createLamp(asker, await createReply(guide, question));
    await renderThread();
    // The app has not seen this time in a response, so it sends the request.
    server.clock.advanceBy(2 * DAY_MS);

    await pressText('Lit · 1');

    await expectText('After 24 hours, a lamp stays lit.');
    await expectText('Lit · 1');
  });
});
