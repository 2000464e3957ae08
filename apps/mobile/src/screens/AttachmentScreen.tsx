import { IconButton, Screen, StackHeader } from '@branchlight/design';
import type { ReactElement } from 'react';

import { showErrorToast } from '../api/showErrorToast';
import { describeAttachment } from '../attachments/attachmentLabels';
import { useAttachmentFile } from '../attachments/useAttachmentFile';
import { AttachmentViewer } from '../attachments/viewer/AttachmentViewer';
import { useNativeServices } from '../native/NativeServicesProvider';
import type { StackScreenProps } from '../navigation/routes';

export function AttachmentScreen({
  navigation,
  route,
}: StackScreenProps<'Attachment'>): ReactElement {
  const { attachment } = route.params;
  const { sharing } = useNativeServices();
  const { data: file } = useAttachmentFile(attachment);

  function shareFile(): void {
    if (file) {
      sharing.shareLocalFile(file).catch(showErrorToast);
    }
  }

  return (
    <Screen
      isFullWidth
      header={
        <StackHeader
          title={attachment.fileName}
          subtitle={describeAttachment(attachment)}
          onBack={() => navigation.goBack()}
          actions={
            <IconButton icon="export-variant" label="Share" disabled={!file} onPress={shareFile} />
          }
        />
      }
    >
      <AttachmentViewer attachment={attachment} onShare={shareFile} />
    </Screen>
  );
}
