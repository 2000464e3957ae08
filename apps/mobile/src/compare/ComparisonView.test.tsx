import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import React from 'react';

import { COMPARE_GROUP, createAnswer, createComparisonApp } from '../../test/comparisonFixtures';
import { CONVERSATION_ID } from '../../test/conversationFixtures';
import { pressButton } from '../../test/renderConversation';
import { renderRoute } from '../../test/renderRoute';
import type { CompareGroup, DifferenceReport, Message } from '../api/schema';

const RUNNING = { status: 'streaming', content: '', durationMs: null } as const;
const DIFFERENCES_PATH = `/compare-groups/${COMPARE_GROUP.id}/differences`;
const REPORT: DifferenceReport = {
  id: 'report-1',
  compareGroupId: COMPARE_GROUP.id,
  modelId: 'alpha',
  state: 'done',
  messageIds: ['alpha', 'beta'],
  creditsCharged: 2,
  errorCode: null,
  points: [
    {
      kind: 'disagreement',
      title: 'Which database',
      quotes: [
        { messageId: 'alpha', text: 'Use **Postgres**.' },
        { messageId: 'beta', text: 'Use DynamoDB.' },
      ],
    },
    {
      kind: 'agreement',
      title: 'Both scale',
      quotes: [
        { messageId: 'alpha', text: 'It scales.' },
        { messageId: 'beta', text: 'So does this.' },
      ],
    },
  ],
};

async function renderComparison(answers: Message[], group: Partial<CompareGroup> = {}) {
  const app = await createComparisonApp(answers, {
    page: { compareGroups: [{ ...COMPARE_GROUP, ...group }] },
  });
  renderRoute(app, 'Compare', {
    conversationId: CONVERSATION_ID,
    compareGroupId: COMPARE_GROUP.id,
  });
  await screen.findByRole('radio', { name: 'Answers' });
  return app;
}

async function renderDifferences(
  report: DifferenceReport | null,
  answers = [createAnswer('Alpha'), createAnswer('Beta')],
) {
  const app = await renderComparison(answers);
  app.apiMock.onGet(DIFFERENCES_PATH).reply(200, report);
  fireEvent.press(screen.getByRole('radio', { name: 'Differences' }));
  return app;
}

function getColumn(name: string) {
  return within(screen.getByLabelText(name));
}

describe('an offscreen column whose transition is pending', () => {
  beforeEach(async () => {
    jest.spyOn(React, 'startTransition').mockImplementation(() => undefined);
    await renderComparison(['Alpha', 'Beta', 'Gamma'].map((name) => createAnswer(name)));
  });

  afterEach(() => jest.mocked(React.startTransition).mockRestore());

  test('is not rendered', () => {
    expect(screen.queryByLabelText('Gamma')).not.toBeOnTheScreen();
  });

  test('renders as soon as it is swiped into view', () => {
    fireEvent.scroll(screen.getByLabelText('Alpha'), {
      nativeEvent: { contentOffset: { x: 700 } },
    });

    expect(screen.getByLabelText('Gamma')).toBeOnTheScreen();
  });
});

describe('answers that are taller than the window', () => {
  const LONG_TOKEN = ' and more'.repeat(20);

  async function streamIntoFullColumns(token = LONG_TOKEN, contentHeight = 3000) {
    const names = ['Alpha', 'Beta', 'Gamma'];
    const app = await renderComparison(
      names.map((name) => createAnswer(name, RUNNING)),
      { modelIds: ['alpha', 'beta', 'gamma'] },
    );
    const stream = await app.streams.takeRequest();
    for (const name of names) {
      await stream.emitToken(name.toLowerCase(), 'Start');
      fireEvent(getColumn(name).getByText('Start'), 'contentSizeChange', 300, contentHeight);
      await stream.emitToken(name.toLowerCase(), token);
    }
  }

  test('render further text on screen', async () => {
    await streamIntoFullColumns();

    expect(getColumn('Alpha').getByText(/^Start and more/)).toBeOnTheScreen();
  });

  test('do not render a short token at an end that is out of view', async () => {
    await streamIntoFullColumns(' and end');

    expect(getColumn('Alpha').getByText('Start')).toBeOnTheScreen();
  });

  test('render a short token once their end is scrolled into view', async () => {
    await streamIntoFullColumns(' and end');

    fireEvent.scroll(getColumn('Alpha').getByText('Start'), {
      nativeEvent: { contentOffset: { y: 2500 }, contentSize: { height: 3000 } },
    });

    expect(getColumn('Alpha').getByText('Start and end')).toBeOnTheScreen();
  });

  test('render no further text many screens below the reader', async () => {
    await streamIntoFullColumns(LONG_TOKEN, 10_000);

    expect(getColumn('Alpha').getByText('Start')).toBeOnTheScreen();
  });

  test('render further text as the reader approaches their end', async () => {
    await streamIntoFullColumns(LONG_TOKEN, 10_000);

    fireEvent.scroll(getColumn('Alpha').getByText('Start'), {
      nativeEvent: { contentOffset: { y: 7000 }, contentSize: { height: 10_000 } },
    });

    expect(getColumn('Alpha').getByText(/^Start and more/)).toBeOnTheScreen();
  });

  test('render no further text offscreen', async () => {
    await streamIntoFullColumns();

    expect(getColumn('Gamma').getByText('Start')).toBeOnTheScreen();
  });

  test('render further text when visible before a kept last answer', async () => {
    const app = await renderComparison([
      createAnswer('Alpha', RUNNING),
      createAnswer('Beta', { kept: true }),
    ]);
    const stream = await app.streams.takeRequest();
    await stream.emitToken('alpha', 'Start');
    fireEvent(getColumn('Alpha').getByText('Start'), 'contentSizeChange', 300, 3000);

    await stream.emitToken('alpha', LONG_TOKEN);

    expect(getColumn('Alpha').getByText(/^Start and more/)).toBeOnTheScreen();
  });

  test('catch up when they are swiped into view', async () => {
    await streamIntoFullColumns();

    fireEvent.scroll(screen.getByLabelText('Gamma'), {
      nativeEvent: { contentOffset: { x: 700 } },
    });

    expect(getColumn('Gamma').getByText(/^Start and more/)).toBeOnTheScreen();
  });
});

describe('a finished answer that ends many screens below the reader', () => {
  async function finishLongAnswer(changes: Partial<Message>) {
    const answer = createAnswer('Alpha', RUNNING);
    const app = await renderComparison([answer, createAnswer('Beta')]);
    const stream = await app.streams.takeRequest();
    await stream.emitToken('alpha', 'Start');
    fireEvent(getColumn('Alpha').getByText('Start'), 'contentSizeChange', 300, 10_000);
    await app.finishReply(stream, answer, changes);
    await getColumn('Alpha').findByRole('button', { name: 'Keep' });
  }

  test('shows no cut-off notice below partly rendered text', async () => {
    await finishLongAnswer({ content: 'Start and end', finishReason: 'length' });

    expect(getColumn('Alpha').queryByText('Reply cut off')).not.toBeOnTheScreen();
  });

  test('shows its cut-off notice once its end is rendered', async () => {
    await finishLongAnswer({ content: 'Start and end', finishReason: 'length' });

    fireEvent.scroll(getColumn('Alpha').getByText('Start'), {
      nativeEvent: { contentOffset: { y: 9000 }, contentSize: { height: 10_000 } },
    });

    expect(getColumn('Alpha').getByText('Reply cut off')).toBeOnTheScreen();
  });

  test('resolves a link that is defined at its end', async () => {
    await finishLongAnswer({ content: '[Doc] and more\n\n[Doc]: https://example.com/docs' });

    expect(getColumn('Alpha').getByRole('link', { name: 'Doc' })).toBeOnTheScreen();
  });
});

describe('answers', () => {
  test('keeps interleaved tokens in their own columns', async () => {
    const app = await renderComparison([
      createAnswer('Alpha', RUNNING),
      createAnswer('Beta', RUNNING),
    ]);
    const stream = await app.streams.takeRequest();

    for (let tokenIndex = 0; tokenIndex < 4; tokenIndex += 1) {
      await stream.emitToken('alpha', 'A');
      await stream.emitToken('beta', 'B');
    }

    expect(await getColumn('Alpha').findByText('AAAA')).toBeOnTheScreen();
    expect(await getColumn('Beta').findByText('BBBB')).toBeOnTheScreen();
  });

  test('shows the time and cost of an answer', async () => {
    await renderComparison([createAnswer('Alpha'), createAnswer('Beta')]);

    expect(getColumn('Alpha').getByText('3.1 s · 4 credits')).toBeOnTheScreen();
  });

  test('says which model did not receive the whole context', async () => {
    await renderComparison([
      createAnswer('Alpha', { trimmedMessageCount: 4 }),
      createAnswer('Beta'),
    ]);

    expect(getColumn('Alpha').getByText(/^Context trimmed/)).toBeOnTheScreen();
  });

  test('hides costs in blind mode', async () => {
    await renderComparison([createAnswer('Alpha'), createAnswer('Beta')], { isBlind: true });

    expect(screen.queryByText(/credits/)).toBeNull();
  });

  test.each(['streaming', 'cancelled', 'failed'] as const)(
    'offers no Keep on a %s answer',
    async (status) => {
      await renderComparison([createAnswer('Alpha', { status }), createAnswer('Beta')]);

      expect(getColumn('Alpha').queryByRole('button', { name: 'Keep' })).toBeNull();
    },
  );

  test('does not offer a streaming answer to the merge tray', async () => {
    await renderComparison([createAnswer('Alpha', { status: 'streaming' }), createAnswer('Beta')]);

    expect(getColumn('Alpha').queryByRole('button', { name: 'Pick parts to merge' })).toBeNull();
  });

  test('disables Keep while offline', async () => {
    const app = await renderComparison([createAnswer('Alpha'), createAnswer('Beta')]);

    act(() => app.services.network.setConnected(false));

    expect(getColumn('Alpha').getByRole('button', { name: 'Keep' })).toBeDisabled();
  });
});

describe('differences', () => {
  test('shows an estimate before the request', async () => {
    await renderDifferences(null);

    expect(await screen.findByText('About 3 credits')).toBeOnTheScreen();
  });

  test('explains that one finished answer is not enough', async () => {
    await renderDifferences(null, [
      createAnswer('Alpha'),
      createAnswer('Beta', { status: 'failed' }),
    ]);

    expect(await screen.findByText('This needs at least two finished answers.')).toBeOnTheScreen();
  });

  test('names the models that agree, and expands to their quotes', async () => {
    await renderDifferences(REPORT);

    const agreement = await screen.findByRole('button', { name: /Both scale/ });
    expect(agreement).toHaveTextContent(/AlphaBeta/);
    fireEvent.press(agreement);

    expect(screen.getByText('“It scales.”')).toBeOnTheScreen();
  });

  test('adds a quote to the merge tray with one press', async () => {
    await renderDifferences(REPORT);

    fireEvent.press(await screen.findByRole('switch', { name: /quote from Beta/ }));

    expect(screen.getByRole('button', { name: '1 in merge tray' })).toBeOnTheScreen();
  });

  test('omits the quotes of a deleted answer', async () => {
    await renderDifferences(REPORT, [createAnswer('Alpha')]);

    await screen.findByText('“Use Postgres.”');

    expect(screen.queryByText('“Use DynamoDB.”')).toBeNull();
  });

  test('offers an update when another answer has finished', async () => {
    await renderDifferences(
      REPORT,
      ['Alpha', 'Beta', 'Gamma'].map((label) => createAnswer(label)),
    );

    expect(await screen.findByRole('button', { name: 'Update differences' })).toBeOnTheScreen();
  });

  test('shows the earlier points after a failed update', async () => {
    await renderDifferences({ ...REPORT, state: 'failed', errorCode: 'model_busy' });

    await screen.findByText('Couldn’t update the differences');

    expect(screen.getByText('Which database')).toBeOnTheScreen();
  });

  test('replaces a failed report on request', async () => {
    const app = await renderDifferences({
      ...REPORT,
      state: 'failed',
      errorCode: 'model_busy',
      points: [],
    });
    app.apiMock.onPost(DIFFERENCES_PATH).reply(200, REPORT);

    await pressButton('Find differences');

    await waitFor(() => expect(screen.getByText('Which database')).toBeOnTheScreen());
  });
});
