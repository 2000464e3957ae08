import { useState, type ReactElement } from 'react';

import { ModelRequestBar } from '../../merge/ModelRequestBar';
import { useDifferencesEstimate } from '../../models/useCostEstimate';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { useRequestDifferenceReport } from './useDifferenceReport';

interface DifferencesRequestBarProps {
  groupId: string;
  label: string;
}

export function DifferencesRequestBar({
  groupId,
  label,
}: DifferencesRequestBarProps): ReactElement {
  const [modelId, setModelId] = useState<string | null>(null);
  const isOnline = useConnectionStatus() === 'online';
  const estimate = useDifferencesEstimate(isOnline ? { compareGroupId: groupId, modelId } : null);
  const request = useRequestDifferenceReport(groupId);

  return (
    <ModelRequestBar
      label={label}
      icon="compare-horizontal"
      modelId={modelId}
      onModelChange={setModelId}
      estimate={estimate}
      disabled={!isOnline}
      isLoading={request.isPending}
      onSubmit={() => request.mutate(modelId)}
    />
  );
}
