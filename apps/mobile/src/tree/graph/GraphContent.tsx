import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { TreeActions, TreeModel } from '../treeModel';
import { getNodeBounds, hasOverlap } from './geometry';
import { GraphShapes } from './GraphShapes';
import { NodeLabel } from './NodeLabel';
import { getDetailLevel } from './renderWindow';
import { getNodesInBounds, type GraphNode, type TreeLayout } from './treeLayout';
import type { CameraController } from './useCamera';
import { useRenderWindow } from './useRenderWindow';

interface GraphContentProps {
  model: TreeModel;
  layout: TreeLayout;
  controller: CameraController;
  pressedNode: GraphNode | undefined;
  actions: TreeActions;
}

/** Draws the nodes near the viewport in graph coordinates, under the camera's transform. */
export function GraphContent({
  model,
  layout,
  controller,
  pressedNode,
  actions,
}: GraphContentProps): ReactElement {
  const { camera } = controller;
  const renderWindow = useRenderWindow(controller);
  const nodes = useMemo(() => getNodesInBounds(layout, renderWindow), [layout, renderWindow]);
  // `nodes` also has distant nodes whose edges cross the window, and those need no label.
  const labelledNodes =
    getDetailLevel(renderWindow.scale) === 'labels'
      ? nodes.filter((node) => hasOverlap(renderWindow, getNodeBounds(node)))
      : [];
  const cameraTransform = useAnimatedStyle(() => {
    const { x, y, zoom, horizontalZoom } = camera.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scaleX: horizontalZoom },
        { scaleY: zoom },
      ],
    };
  });

  return (
    <Animated.View style={[styles.content, cameraTransform]}>
      {nodes.length > 0 && <GraphShapes model={model} nodes={nodes} renderWindow={renderWindow} />}
      {labelledNodes.map((node) => (
        <NodeLabel
          key={node.message.id}
          model={model}
          node={node}
          isPressed={node === pressedNode}
          actions={actions}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { ...StyleSheet.absoluteFill, transformOrigin: 'top left' },
});
