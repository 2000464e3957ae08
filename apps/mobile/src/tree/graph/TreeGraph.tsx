import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { TreeActions, TreeModel } from '../treeModel';
import { BranchChips } from './BranchChips';
import type { Size } from './geometry';
import { GraphViewport, type GraphViewportHandle } from './GraphViewport';

interface TreeGraphProps {
  model: TreeModel;
  actions: TreeActions;
}

/** Has the measured size as its own state, so that a layout renders only `children`. */
function MeasuredArea({ children }: { children: (size: Size) => ReactElement }): ReactElement {
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return (
    <View testID="tree-graph" onLayout={handleLayout} style={styles.graph}>
      {size && children(size)}
    </View>
  );
}

export function TreeGraph({ model, actions }: TreeGraphProps): ReactElement {
  const viewportRef = useRef<GraphViewportHandle>(null);

  function focusBranch(branchId: string): void {
    const leaf = model.leavesByBranchId.get(branchId);
    if (leaf) {
      viewportRef.current?.focusMessage(leaf.id);
    }
  }

  return (
    <>
      <BranchChips
        model={model}
        onFocusBranch={focusBranch}
        onShowBranchMenu={actions.onShowBranchMenu}
      />
      <MeasuredArea>
        {(size) => <GraphViewport ref={viewportRef} model={model} size={size} actions={actions} />}
      </MeasuredArea>
    </>
  );
}

const styles = StyleSheet.create({
  graph: { flex: 1 },
});
