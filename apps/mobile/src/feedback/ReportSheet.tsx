import { ActionSheet, showToast, type IconName } from '@branchlight/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { useApiClient } from '../api/apiClient';
import { sendFeedback } from '../api/feedbackApi';
import type { FeedbackCreate } from '../api/schema';

interface ReportSheetProps {
  /** The reply to report, or null while the sheet is closed. */
  replyId: string | null;
  onClose: () => void;
}

const REPORT_REASONS: { label: string; icon: IconName }[] = [
  { label: 'Harmful or dangerous', icon: 'alert-outline' },
  { label: 'Offensive or explicit', icon: 'eye-off-outline' },
  { label: 'False or misleading', icon: 'help-circle-outline' },
  { label: 'Another problem', icon: 'flag-outline' },
];

export function ReportSheet({ replyId, onClose }: ReportSheetProps): ReactElement {
  const apiClient = useApiClient();
  const { mutate: sendReport } = useMutation({
    mutationFn: (report: FeedbackCreate) => sendFeedback(apiClient, report),
    onSuccess: () => showToast({ type: 'success', title: 'Report sent. Thank you.' }),
  });

  return (
    <ActionSheet
      isOpen={replyId !== null}
      title="Report this reply"
      subtitle="The Branchlight team will be able to read it."
      actions={REPORT_REASONS.map(({ label, icon }) => ({
        label,
        icon,
        onPress: () => sendReport({ id: createUuid(), text: label, reportedMessageId: replyId }),
      }))}
      onClose={onClose}
    />
  );
}
