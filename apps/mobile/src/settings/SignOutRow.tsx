import { ConfirmationDialog, formatCount, Icon, ListRow } from '@branchlight/design';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useApiClient } from '../api/apiClient';
import { signOut } from '../api/authenticationApi';
import { useSessionManager } from '../auth/useSession';
import { usePendingEdits } from '../offline/editQueue';

export function SignOutRow(): ReactElement {
  const apiClient = useApiClient();
  const { endSession } = useSessionManager();
  const editCount = usePendingEdits().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutMutation = useMutation({
    async mutationFn() {
      // Signing out works offline too: the token leaves the device and expires on the server.
      await Promise.allSettled([signOut(apiClient)]);
      await endSession();
    },
  });
  const lostData =
    editCount > 0 ? `Drafts and ${formatCount(editCount, 'unsynced change')}` : 'Drafts';

  return (
    <>
      <ListRow
        leading={<Icon name="logout" />}
        title="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isOpen={isConfirming}
        title="Sign out?"
        message={`${lostData} on this device will be erased. Your chats stay in your account.`}
        confirmLabel="Sign out"
        isDestructive={editCount > 0}
        isLoading={signOutMutation.isPending}
        onConfirm={() => signOutMutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
