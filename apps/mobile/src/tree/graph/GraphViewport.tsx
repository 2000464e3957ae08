import { useImperativeHandle, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { TreeActions, TreeModel } from '../treeModel';
import { DotGrid } from './DotGrid';
import type { Point, Size } from './geometry';
import { GraphContent } from './GraphContent';
import { getDetailLevel } from './renderWindow';
import { findNearestNode, findNodeAt, layOutTree, type GraphNode } from './treeLayout';
import { useCamera } from './useCamera';
import { useGraphGesture } from './useGraphGesture';
import { ZoomControls } from './ZoomControls';

export interface GraphViewportHandle {
  focusMessage: (messageId: string) => void;
}

interface GraphViewportProps {
  ref: Ref<GraphViewportHandle>;
  model: TreeModel;
  size: Size;
  actions: TreeActions;
}

export function GraphViewport({ ref, model, size, actions }: GraphViewportProps): ReactElement {
  const { tree } = model;
  const layout = useMemo(() => layOutTree(tree), [tree]);
  const activePosition = getPosition(tree.activeLeafId);
  const controller = useCamera(layout, size, activePosition);
  const [pressedNode, setPressedNode] = useState<GraphNode>();

  function getPosition(messageId: string | null): Point {
    return layout.nodesByMessageId.get(messageId) ?? { x: 0, y: 0 };
  }

  function handlePress(point: Point): void {
    const node = findNodeAt(layout, point);
    if (getDetailLevel(controller.camera.get().zoom) !== 'labels') {
      // Nodes cannot be told apart without their labels, so the first tap zooms in.
      controller.focusPoint(findNearestNode(layout, point));
    } else if (node) {
      actions.onOpenMessage(node.message);
    }
  }

  function handleLongPress(point: Point): void {
    const node = findNodeAt(layout, point);
    if (node) {
      actions.onShowBranchMenu(node.message.branchId);
    }
  }

  const gesture = useGraphGesture(controller, {
    onPressIn: (point) => setPressedNode(findNodeAt(layout, point)),
    onPressOut: () => setPressedNode(undefined),
    onPress: handlePress,
    onLongPress: handleLongPress,
  });

  useImperativeHandle(ref, () => ({
    focusMessage: (messageId) => controller.focusPoint(getPosition(messageId)),
  }));

  return (
    <>
      <DotGrid size={size} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} role="group" aria-label="Message graph" style={styles.viewport}>
          <GraphContent
            model={model}
            layout={layout}
            controller={controller}
            pressedNode={pressedNode}
            actions={actions}
          />
        </View>
      </GestureDetector>
      <ZoomControls
        onZoom={controller.changeZoom}
        onFit={controller.fitTree}
        onShowCurrent={() => controller.focusPoint(activePosition)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
