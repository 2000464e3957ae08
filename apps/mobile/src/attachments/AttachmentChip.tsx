import { Text } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';

import type { Attachment } from '../api/schema';
import { useStackNavigation } from '../navigation/routes';
import { AttachmentImage } from './AttachmentImage';
import { describeAttachment, getFileType } from './attachmentLabels';
import { FileChip } from './FileChip';

interface AttachmentChipProps {
  attachment: Attachment;
  trailing?: ReactNode;
}

/** A stored file, which opens when pressed. */
export function AttachmentChip({ attachment, trailing }: AttachmentChipProps): ReactElement {
  const navigation = useStackNavigation();
  const { fileName, mime } = attachment;

  return (
    <FileChip
      name={fileName}
      mimeType={mime}
      thumbnail={getFileType(mime) === 'image' && <AttachmentImage attachment={attachment} />}
      action={{
        label: `Open ${fileName}`,
        onPress: () => navigation.navigate('Attachment', { attachment }),
      }}
      trailing={trailing}
    >
      <Text variant="label" color="textSecondary">
        {describeAttachment(attachment)}
      </Text>
    </FileChip>
  );
}
