import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  createMessageChain,
  createPrompt,
  createReply,
  createTree,
} from '../../test/conversationFixtures';
import { createTestApp } from '../../test/createTestApp';
import { editQueueStore } from '../offline/editQueue';
import { TreeExplorer } from './TreeExplorer';

const branchedTree = createTree(
  [
    ...createMessageChain(4),
    createPrompt('side-1', 'message-2', { branchId: 'side' }),
    createReply('side-2', 'side-1', { branchId: 'side' }),
    createReply('nested-1', 'side-1', { branchId: 'nested' }),
  ],
  { activeLeafId: 'message-4' },
);

async function renderTree(tree, { isOutline = false } = {}) {
  const app = await createTestApp();
  const onOpenMessage = jest.fn();
  app.render(<TreeExplorer tree={tree} isOutline={isOutline} onOpenMessage={onOpenMessage} />);
  if (!isOutline) {
    fireEvent(screen.getByTestId('tree-graph'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 700 } },
    });
  }
  return { ...app, onOpenMessage };
}

function getNode(messageId) {
  return screen.getByRole('button', { name: new RegExp(`Text of ${messageId},`) });
}

function performNodeAction(messageId, actionName) {
  fireEvent(getNode(messageId), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a long chat opens on its active leaf and draws only the nodes near it', async () => {
  await renderTree(createTree(createMessageChain(2000)));

  expect(getNode('message-2000')).toHaveAccessibleName(/Current message/);
  expect(screen.getAllByRole('button', { name: /Text of/ }).length).toBeLessThan(15);
});

test('a message with 300 branches labels only those near the viewport', async () => {
  const replies = Array.from({ length: 300 }, (_, index) =>
    createReply(`reply-${index}`, 'prompt', { branchId: `branch-${index}` }),
  );

  await renderTree(
    createTree([createPrompt('prompt', null), ...replies], { activeLeafId: 'prompt' }),
  );

  expect(screen.getAllByRole('button', { name: /Text of/ }).length).toBeLessThan(15);
});

test.each([
  ['Kept', { compareGroupId: 'group', kept: true }],
  ['Compared', { compareGroupId: 'group' }],
  ['Failed', { status: 'failed' }],
  ['Writing', { status: 'streaming' }],
  ['Stopped', { status: 'cancelled' }],
])('a node says that it is %s', async (expectedLabel, fields) => {
  await renderTree(
    createTree([createPrompt('prompt', null), createReply('reply', 'prompt', fields)]),
  );

  expect(screen.getByRole('button', { name: new RegExp(`, ${expectedLabel},`) })).toBeOnTheScreen();
});

test('a merged node counts its parts', async () => {
  const mergeJobs = [{ resultMessageId: 'message-2', excerpts: ['a', 'b', 'c'] }];

  await renderTree(createTree(createMessageChain(2), { mergeJobs }));

  expect(getNode('message-2')).toHaveAccessibleName(/^Merged · 3 parts/);
});

test('a screen reader can open a node of the graph', async () => {
  const { onOpenMessage } = await renderTree(branchedTree);

  performNodeAction('message-3', 'activate');

  expect(onOpenMessage).toHaveBeenCalledWith(branchedTree.messagesById.get('message-3'));
});

test('a row of the outline opens its message', async () => {
  const { onOpenMessage } = await renderTree(branchedTree, { isOutline: true });

  await userEvent.press(getNode('side-2'));

  expect(onOpenMessage).toHaveBeenCalledWith(branchedTree.messagesById.get('side-2'));
});

test('the root branch cannot be deleted', async () => {
  await renderTree(branchedTree);

  performNodeAction('message-4', 'showBranchMenu');

  expect(screen.getByRole('button', { name: /Delete branch/ })).toBeDisabled();
});

test('the confirmation counts the messages and branches that will be deleted', async () => {
  await renderTree(branchedTree, { isOutline: true });

  await userEvent.longPress(getNode('side-1'));
  await userEvent.press(screen.getByRole('button', { name: 'Delete branch' }));

  expect(await screen.findByText(/1 branch below it, 3 messages in all/)).toBeOnTheScreen();
});

test('a rename is queued while offline', async () => {
  const app = await renderTree(branchedTree, { isOutline: true });
  await act(async () => app.services.network.setConnected(false));

  await userEvent.press(screen.getByRole('button', { name: 'Options for Branch side' }));
  await userEvent.press(screen.getByRole('button', { name: 'Rename branch' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Sharding');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(app.stores.getStore(editQueueStore).getState().edits).toMatchObject([
    { type: 'renameBranch', branchId: 'side', name: 'Sharding' },
  ]);
});
