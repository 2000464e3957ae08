import { DiscardChangesDialog } from '@branchlight/design';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before the screen is left, whether by its header, Android's back button or iOS's swipe. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <DiscardChangesDialog
      isOpen={blockedAction !== null}
      onDiscard={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
}
