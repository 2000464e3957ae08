import { useTheme, type Tone } from '@branchlight/design';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getMessageTone, type TreeModel } from '../treeModel';
import { buildCardPath, buildEdgePath } from './graphPaths';
import { getDetailLevel, type RenderWindow } from './renderWindow';
import type { GraphNode } from './treeLayout';

interface GraphShapesProps {
  model: TreeModel;
  nodes: GraphNode[];
  renderWindow: RenderWindow;
}

interface NodeGroup {
  key: string;
  tone: Tone;
  isActive: boolean;
  nodes: GraphNode[];
}

const INACTIVE_OPACITY = 0.5;

/** Draws the cards and edges of the render window, with one path for each appearance. */
export const GraphShapes = memo(function GraphShapes({
  model,
  nodes,
  renderWindow: { left, top, right, bottom, scale, stretch },
}: GraphShapesProps): ReactElement {
  const { colors, tints } = useTheme();
  const [width, height] = [(right - left) * stretch, bottom - top];
  const detailLevel = getDetailLevel(scale);
  // Strokes keep their width on screen while the graph is zoomed out.
  const strokeUnit = 1 / Math.min(scale, 1);
  const stretchedNodes = nodes.map((node) => stretchNode(node, stretch));
  const groups = groupByAppearance(model, stretchedNodes);
  const activeLeaf = stretchedNodes.find((node) => node.message.id === model.tree.activeLeafId);
  const transform = [{ scaleX: 1 / scale / stretch }, { scaleY: 1 / scale }];

  return (
    <View aria-hidden style={[styles.surface, { left, top, transform }]}>
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`${left * stretch} ${top} ${width} ${height}`}
      >
        {groups.map((group) => (
          <Path
            key={group.key}
            d={group.nodes.map(buildEdgePath).join('')}
            fill="none"
            stroke={colors[group.tone]}
            strokeWidth={(group.isActive ? 3 : 1.5) * strokeUnit}
            strokeOpacity={group.isActive ? 1 : INACTIVE_OPACITY}
            strokeLinecap="round"
          />
        ))}
        {activeLeaf && (
          <Path
            d={buildCardPath(activeLeaf)}
            fill="none"
            stroke={colors[getMessageTone(model, activeLeaf.message)]}
            strokeWidth={10 * strokeUnit}
            strokeOpacity={0.3}
            strokeLinejoin="round"
          />
        )}
        {detailLevel !== 'lines' &&
          groups.map((group) => (
            <Path
              key={group.key}
              d={group.nodes.map(buildCardPath).join('')}
              fill={detailLevel === 'labels' ? colors.surface : tints[group.tone]}
              stroke={colors[group.tone]}
              strokeWidth={(group.isActive ? 1.5 : 1) * strokeUnit}
              strokeOpacity={group.isActive ? 1 : INACTIVE_OPACITY}
            />
          ))}
      </Svg>
    </View>
  );
});

function stretchNode(node: GraphNode, stretch: number): GraphNode {
  const { x, parentX } = node;
  return { ...node, x: x * stretch, parentX: parentX === null ? null : parentX * stretch };
}

/** Groups on the active path come last, so that they are drawn on top. */
function groupByAppearance(model: TreeModel, nodes: GraphNode[]): NodeGroup[] {
  const groups = new Map<string, NodeGroup>();
  for (const node of nodes) {
    const tone = getMessageTone(model, node.message);
    const isActive = model.activePathIds.has(node.message.id);
    const key = `${tone}-${isActive}`;
    const group = groups.get(key) ?? { key, tone, isActive, nodes: [] };
    group.nodes.push(node);
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (first, second) => Number(first.isActive) - Number(second.isActive),
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
});
