import type { ReactElement } from 'react';

import { useMergeEstimate } from '../../models/useCostEstimate';
import { useStackNavigation } from '../../navigation/routes';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { ModelRequestBar } from '../ModelRequestBar';
import type { MergeTray } from '../useMergeTray';
import { findPresetLabel } from './instructionPresets';
import { useCreateMerge } from './useCreateMerge';

interface MergeBarProps {
  conversationId: string;
  tray: MergeTray;
  isValid: boolean;
}

export function MergeBar({ conversationId, tray, isValid }: MergeBarProps): ReactElement {
  const navigation = useStackNavigation();
  const canMerge = useConnectionStatus() === 'online' && isValid;
  const request = {
    conversationId,
    excerpts: tray.excerpts.map(({ sourceMessageId, text }) => ({ sourceMessageId, text })),
    instructions: tray.instructions,
    modelId: tray.modelId,
  };
  const estimate = useMergeEstimate(canMerge ? request : null);
  const merge = useCreateMerge((job) => {
    if (navigation.isFocused()) {
      navigation.popTo('Conversation', {
        conversationId,
        focusMessageId: job.resultMessageId ?? undefined,
      });
    }
    tray.clearTray();
  });

  return (
    <ModelRequestBar
      label="Merge"
      icon="call-merge"
      modelId={tray.modelId}
      onModelChange={(modelId) => tray.updateTray({ modelId })}
      estimate={estimate}
      disabled={!canMerge}
      isLoading={merge.isPending}
      onSubmit={() =>
        merge.mutate({
          ...request,
          id: tray.mergeId,
          branchName: findPresetLabel(tray.instructions),
        })
      }
    />
  );
}
