import { act, renderHook } from '@testing-library/react-native';

import { createMessageChain, createTree } from '../../test/conversationFixtures';
import { createTestApp } from '../../test/createTestApp';
import { useMergeTray } from './useMergeTray';

const TREE = { ...createTree(createMessageChain(2)), isComplete: true };
const TREE_WITHOUT_SOURCE = { ...createTree(createMessageChain(1)), isComplete: true };

function createExcerpts(excerptCount: number) {
  return Array.from({ length: excerptCount }, (_, index) => ({
    sourceMessageId: 'message-2',
    text: `Excerpt ${index}`,
  }));
}

async function renderTray(excerptCount: number) {
  const { wrapper } = await createTestApp();
  const hook = renderHook(({ conversationId, tree }) => useMergeTray(conversationId, tree), {
    wrapper,
    initialProps: { conversationId: 'first', tree: TREE },
  });
  await act(async () => hook.result.current.addExcerpts(createExcerpts(excerptCount)));
  return hook;
}

test('has a separate tray for each conversation', async () => {
  const { result, rerender } = await renderTray(2);

  rerender({ conversationId: 'second', tree: TREE });

  expect(result.current.excerpts).toEqual([]);
});

test('does not add an excerpt twice', async () => {
  const { result } = await renderTray(2);

  await act(async () => result.current.addExcerpts(createExcerpts(3)));

  expect(result.current.excerpts).toHaveLength(3);
});

test('refuses an eleventh excerpt', async () => {
  const { result } = await renderTray(10);

  expect(result.current.addExcerpts(createExcerpts(11))).toBe(false);
});

test('drops the excerpts of a deleted source', async () => {
  const { result, rerender } = await renderTray(2);

  rerender({ conversationId: 'first', tree: TREE_WITHOUT_SOURCE });

  expect(result.current).toMatchObject({ excerpts: [], droppedCount: 2 });
});

test('keeps the excerpts of a source that is still downloading', async () => {
  const { result, rerender } = await renderTray(2);

  rerender({ conversationId: 'first', tree: { ...TREE_WITHOUT_SOURCE, isComplete: false } });

  expect(result.current.excerpts).toHaveLength(2);
});

test('changes the merge id when the tray is edited', async () => {
  const { result } = await renderTray(2);
  const { mergeId } = result.current;

  act(() => result.current.updateTray({ instructions: 'Shorter' }));

  expect(result.current.mergeId).not.toBe(mergeId);
});
