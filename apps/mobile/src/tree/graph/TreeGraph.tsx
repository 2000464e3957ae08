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

export function TreeGraph({ model, actions }: TreeGraphProps): ReactElement {
  const viewportRef = useRef<GraphViewportHandle>(null);
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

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
      <View testID="tree-graph" onLayout={handleLayout} style={styles.graph}>
        {size && <GraphViewport ref={viewportRef} model={model} size={size} actions={actions} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  graph: { flex: 1 },
});
