import type { AccessibilityProps } from 'react-native';

import type { Message } from '../api/schema';
import type { TreeActions } from './treeModel';

const NODE_ACTIONS = [
  { name: 'activate', label: 'Open in chat' },
  { name: 'showBranchMenu', label: 'Branch options' },
];

/** Gives screen readers the equivalents of a tap and a long press on a message. */
export function getNodeAccessibilityProps(
  message: Message,
  accessibleName: string,
  actions: TreeActions,
): AccessibilityProps {
  return {
    accessible: true,
    role: 'button',
    'aria-label': accessibleName,
    accessibilityActions: NODE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'activate') {
        actions.onOpenMessage(message);
      } else {
        actions.onShowBranchMenu(message.branchId);
      }
    },
  };
}
