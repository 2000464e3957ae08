import { Button } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';

import type { Message } from '../../api/schema';
import { usePaymentPrompts } from '../../billing/usePaymentPrompts';
import { ReplyNotice } from './ReplyNotice';

interface ReplyFinishNoticeProps {
  reply: Message;
  /** Shown for a reply that was cut off. */
  continueButton?: ReactNode;
}

/** Explains a reply that the model or the balance ended early. Renders nothing for other replies. */
export function ReplyFinishNotice({ reply, continueButton }: ReplyFinishNoticeProps): ReactNode {
  switch (reply.finishReason) {
    case 'length':
      return (
        <ReplyNotice
          icon="content-cut"
          tone="warning"
          title="Reply cut off"
          detail="It reached the model’s length limit"
        >
          {continueButton}
        </ReplyNotice>
      );
    case 'credit_limit':
      return (
        <ReplyNotice
          icon="wallet-outline"
          tone="warning"
          title="Reply cut short"
          detail="Your balance didn’t cover the rest"
        >
          <AddCreditsButton />
          {continueButton}
        </ReplyNotice>
      );
    case 'refusal':
      return (
        <ReplyNotice
          icon="cancel"
          tone="warning"
          title="The model declined to answer"
          detail="Edit your prompt, or regenerate with another model"
        />
      );
    default:
      return null;
  }
}

function AddCreditsButton(): ReactElement {
  const { showPurchasePrompt } = usePaymentPrompts();
  return <Button label="Add credits" size="compact" onPress={() => showPurchasePrompt()} />;
}
