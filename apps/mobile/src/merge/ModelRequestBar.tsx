import { BottomBar, Button, spacing, type IconName } from '@branchlight/design';
import type { ComponentProps, ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRequireConsent } from '../consent/useRequireConsent';
import { CostEstimateLabel } from '../models/CostEstimateLabel';
import { ModelChip } from '../models/ModelChip';

interface ModelRequestBarProps extends ComponentProps<typeof CostEstimateLabel> {
  modelId: string | null;
  onModelChange: (modelId: string | null) => void;
  label: string;
  icon: IconName;
  disabled: boolean;
  isLoading: boolean;
  onSubmit: () => void;
}

/** The bottom bar of a request to one model: the model, the estimated cost and the submit button. */
export function ModelRequestBar({
  modelId,
  onModelChange,
  estimate,
  onSubmit,
  ...buttonProps
}: ModelRequestBarProps): ReactElement {
  const requireConsent = useRequireConsent();

  function handlePress(): void {
    Keyboard.dismiss();
    requireConsent(onSubmit);
  }

  return (
    <BottomBar>
      <View style={styles.options}>
        <ModelChip modelId={modelId} onChange={onModelChange} />
        <CostEstimateLabel estimate={estimate} />
      </View>
      <Button {...buttonProps} onPress={handlePress} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginVertical: -spacing.xs,
  },
});
