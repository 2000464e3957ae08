import { screen, waitFor } from '@testing-library/react-native';

import { createPrompt, createReply } from '../../../test/conversationFixtures';
import { createTestApp } from '../../../test/createTestApp';
import { pressButton, renderConversation } from '../../../test/renderConversation';
import { SiblingBodies } from './SiblingBodies';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const LONG_CONTENT = `The start.\n\n${'A paragraph of the reply.\n\n'.repeat(300)}The end.`;

/** Renders one reply for each element of `overrides`, and shows the last. Their ids are indexes. */
function renderSiblings(...overrides) {
  const replies = overrides.map((replyOverrides, index) =>
    createReply(`${index}`, 'prompt', { branchId: `branch-${index}`, ...replyOverrides }),
  );
  return renderConversation([createPrompt('prompt', null), ...replies]);
}

const findMountedText = (text: string) => screen.findByText(text, INCLUDE_HIDDEN);
const queryMountedText = (text: string) => screen.queryByText(text, INCLUDE_HIDDEN);

test('an adjacent sibling is mounted but hidden', async () => {
  await renderSiblings({}, {});

  expect(await findMountedText('Text of 0')).not.toBeVisible();
});

test('a sibling that is not adjacent is not mounted', async () => {
  await renderSiblings({}, {}, {});

  await findMountedText('Text of 1');

  expect(queryMountedText('Text of 0')).toBeNull();
});

test('a switch shows the prerendered view instead of mounting another', async () => {
  await renderSiblings({}, {});
  const prerenderedText = await findMountedText('Text of 0');

  await pressButton('Previous branch');

  await waitFor(() => expect(prerenderedText).toBeVisible());
});

test('a switch prerenders the sibling that becomes adjacent', async () => {
  await renderSiblings({}, {}, {});

  await pressButton('Previous branch');

  expect(await findMountedText('Text of 0')).not.toBeVisible();
});

test('a switch unmounts the sibling that is no longer adjacent', async () => {
  await renderSiblings({}, {}, {});
  await pressButton('Previous branch');
  await findMountedText('Text of 0');

  await pressButton('Previous branch');

  await waitFor(() => expect(queryMountedText('Text of 2')).toBeNull());
});

test('only the start of a long sibling is prerendered', async () => {
  await renderSiblings({ content: LONG_CONTENT }, {});

  await findMountedText('The start.');

  expect(queryMountedText('The end.')).toBeNull();
});

test('a long reply keeps only its start after a switch hides it', async () => {
  await renderSiblings({}, { content: LONG_CONTENT });
  await findMountedText('Text of 0');
  await findMountedText('The end.');

  await pressButton('Previous branch');

  await waitFor(() => expect(queryMountedText('The end.')).toBeNull());
  expect(queryMountedText('The start.')).not.toBeNull();
});

test('a prerendered long sibling becomes whole after a switch', async () => {
  await renderSiblings({ content: LONG_CONTENT }, {});
  await findMountedText('The start.');

  await pressButton('Previous branch');

  expect(await screen.findByText('The end.')).toBeVisible();
});

describe('a row that is recycled for another fork', () => {
  function createFork(promptId: string, siblingIndex: number) {
    const reply = createReply(`${promptId}-visible`, promptId);
    const prerenderedNextReply = createReply(`${promptId}-hidden`, promptId);
    const details = { siblingIndex, prerenderedNextReply };
    return <SiblingBodies reply={reply} details={details} isStepped={false} />;
  }

  async function renderFirstFork() {
    const app = await createTestApp();
    app.render(createFork('first', 0));
    await findMountedText('Text of first-hidden');
  }

  test('unmounts the siblings of the previous fork at once', async () => {
    await renderFirstFork();

    screen.rerender(createFork('second', 2));

    expect(queryMountedText('Text of first-hidden')).toBeNull();
  });

  test('reuses the view of its visible reply', async () => {
    await renderFirstFork();
    const visibleText = screen.getByText('Text of first-visible');

    screen.rerender(createFork('second', 2));

    expect(visibleText).toHaveTextContent('Text of second-visible');
  });

  test('prerenders the siblings of the new fork', async () => {
    await renderFirstFork();

    screen.rerender(createFork('second', 2));

    expect(await findMountedText('Text of second-hidden')).not.toBeVisible();
  });
});
