import { createThemedStyles, ProgressBar, Text } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAccountStore } from '../offline/accountStores';
import { LocalImage } from './AttachmentImage';
import { getFileType } from './attachmentLabels';
import { uploadStore, type UnstoredDraftAttachment } from './draftAttachmentStore';
import { FileChip } from './FileChip';

interface UploadChipProps {
  item: UnstoredDraftAttachment;
  trailing: ReactNode;
  onRetry: () => void;
}

export function UploadChip({ item, trailing, onRetry }: UploadChipProps): ReactElement {
  const styles = useStyles();
  const progress = useAccountStore(uploadStore, (uploads) => uploads[item.id]?.progress ?? 0);
  const { uri, name, mimeType } = item.file;
  const thumbnail = getFileType(mimeType) === 'image' && <LocalImage uri={uri} />;
  const chipProps = { name, mimeType, thumbnail, trailing };

  if (item.uploadState === 'failed') {
    return (
      <FileChip
        {...chipProps}
        action={{ label: `Upload failed. Retry ${name}`, onPress: onRetry }}
        style={styles.failed}
      >
        <Text variant="label" color="danger">
          Upload failed · <Text variant="labelStrong">Retry</Text>
        </Text>
      </FileChip>
    );
  }
  return (
    <FileChip {...chipProps}>
      <View style={styles.progress}>
        <ProgressBar progress={progress} label={`Uploading ${name}`} />
      </View>
    </FileChip>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  failed: { borderColor: colors.danger },
  progress: { height: 16, justifyContent: 'center' },
}));
