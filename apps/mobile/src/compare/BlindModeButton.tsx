import { ConfirmationDialog, IconButton } from '@branchlight/design';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useApiClient } from '../api/apiClient';
import { setBlindMode } from '../api/comparisonsApi';
import { syncConversation } from '../messages/conversationQuery';
import { useConnectionStatus } from '../offline/useConnectionStatus';
import type { Comparison } from './comparisonSelectors';

export function BlindModeButton({
  comparison: { group, prompt },
}: {
  comparison: Comparison;
}): ReactElement {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const isOnline = useConnectionStatus() === 'online';
  const [isConfirmingReveal, setIsConfirmingReveal] = useState(false);
  const blindMode = useMutation({
    mutationFn: (isBlind: boolean) => setBlindMode(apiClient, group.id, isBlind),
    onSuccess: () => syncConversation(queryClient, prompt.conversationId),
    onSettled: () => setIsConfirmingReveal(false),
  });

  return (
    <>
      <IconButton
        icon="eye-off-outline"
        label="Blind mode"
        isChecked={group.isBlind}
        disabled={!isOnline || blindMode.isPending}
        onPress={() => (group.isBlind ? setIsConfirmingReveal(true) : blindMode.mutate(true))}
      />
      <ConfirmationDialog
        isOpen={isConfirmingReveal}
        title="Reveal the models?"
        message="You’ll see which model wrote each answer before you choose one."
        confirmLabel="Reveal"
        isLoading={blindMode.isPending}
        onConfirm={() => blindMode.mutate(false)}
        onClose={() => setIsConfirmingReveal(false)}
      />
    </>
  );
}
