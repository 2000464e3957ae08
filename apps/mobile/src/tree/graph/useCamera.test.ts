import { renderHook, waitFor } from '@testing-library/react-native';

import { createMessageChain, createPrompt, createTree } from '../../../test/conversationFixtures';
import { framePoint, getVisibleBounds } from './camera';
import { getNodesInBounds, layOutTree } from './treeLayout';
import { useCamera } from './useCamera';

const viewport = { width: 390, height: 700 };

test('the camera leaves an empty corner of a wide and deep tree', async () => {
  const forks = Array.from({ length: 30 }, (_, index) =>
    createPrompt(`fork-${index}`, 'message-1', { branchId: `fork-${index}` }),
  );
  const layout = layOutTree(createTree([...createMessageChain(100), ...forks]));
  const { result } = renderHook(() => useCamera(layout, viewport, { x: 0, y: 0 }));
  const { camera, scene, ensureNodeVisible } = result.current;
  const getVisibleNodes = () => getNodesInBounds(layout, getVisibleBounds(camera.get(), viewport));
  camera.set(framePoint({ x: layout.bounds.right, y: layout.bounds.bottom }, 1, scene));
  expect(getVisibleNodes()).toHaveLength(0);

  ensureNodeVisible();

  await waitFor(() => expect(getVisibleNodes()).not.toHaveLength(0));
});
