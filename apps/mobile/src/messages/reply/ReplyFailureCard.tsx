import { Button } from '@branchlight/design';
import { useState, type ReactElement } from 'react';

import type { Message } from '../../api/schema';
import { usePaymentPrompts } from '../../billing/usePaymentPrompts';
import { useSwitchToCredits } from '../../billing/useSwitchToCredits';
import { ModelSelectionSheet } from '../../models/ModelSelectionSheet';
import { useModel } from '../../models/useModels';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { useRetryReply } from '../sending/useRetryReply';
import { describeReplyFailure, isKeyFailure } from './describeReplyFailure';
import { ReplyNotice } from './ReplyNotice';
import { useReplyOutput } from './useReplyOutput';

interface ReplyFailureCardProps {
  reply: Message;
  /** Hides the provider's name, for a blind comparison. */
  isBlind?: boolean;
}

interface FailureActionsProps {
  reply: Message;
  disabled: boolean;
}

export function ReplyFailureCard({ reply, isBlind = false }: ReplyFailureCardProps): ReactElement {
  const model = useModel(reply.modelId);
  const disabled = useConnectionStatus() !== 'online';

  return (
    <ReplyNotice
      key={reply.id}
      {...describeReplyFailure(reply, isBlind ? undefined : model?.providerLabel)}
      detail={reply.isKeyPaid ? 'No credits were charged' : 'Your credits were refunded'}
    >
      {isKeyFailure(reply) && reply.provider !== null ? (
        <KeyActions reply={reply} providerId={reply.provider} disabled={disabled} />
      ) : (
        <RetryActions reply={reply} disabled={disabled} />
      )}
    </ReplyNotice>
  );
}

function KeyActions({
  reply,
  providerId,
  disabled,
}: FailureActionsProps & { providerId: string }): ReactElement {
  const { showKeyEntry } = usePaymentPrompts();
  const switchToCredits = useSwitchToCredits();
  const retry = useRetryReply();
  const retryReply = (): void => retry.mutate({ reply });
  const buttonProps = { size: 'compact', disabled: disabled || retry.isPending } as const;

  return (
    <>
      <Button
        {...buttonProps}
        label="Switch to credits"
        isLoading={switchToCredits.isPending}
        onPress={() => switchToCredits.mutate(providerId, { onSuccess: retryReply })}
      />
      <Button
        {...buttonProps}
        label="Update key"
        variant="secondary"
        onPress={() => showKeyEntry(providerId)}
      />
      <Button
        {...buttonProps}
        label="Retry"
        icon="refresh"
        variant="secondary"
        onPress={retryReply}
      />
    </>
  );
}

function RetryActions({ reply, disabled }: FailureActionsProps): ReactElement {
  const [isModelSheetOpen, setIsModelSheetOpen] = useState(false);
  const output = useReplyOutput(reply);
  const retry = useRetryReply();
  const buttonProps = { size: 'compact', disabled: disabled || retry.isPending } as const;

  return (
    <>
      <Button
        {...buttonProps}
        label="Retry"
        icon="refresh"
        isLoading={retry.isPending}
        onPress={() => retry.mutate({ reply })}
      />
      {/* The models of a comparison are fixed when it starts. */}
      {reply.compareGroupId === null && (
        <Button
          {...buttonProps}
          label="Try another model"
          variant="secondary"
          onPress={() => setIsModelSheetOpen(true)}
        />
      )}
      <ModelSelectionSheet
        isOpen={isModelSheetOpen}
        title="Retry with"
        output={output}
        onSelect={(modelId) => retry.mutate({ reply, modelId })}
        onClose={() => setIsModelSheetOpen(false)}
      />
    </>
  );
}
