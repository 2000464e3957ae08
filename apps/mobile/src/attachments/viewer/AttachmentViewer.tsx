import {
  EmptyState,
  ErrorState,
  radius,
  ScreenScrollView,
  Skeleton,
  spacing,
  Spinner,
  Text,
} from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../api/schema';
import { FILE_TYPE_APPEARANCES, getFileType } from '../attachmentLabels';
import { useAttachmentFile } from '../useAttachmentFile';
import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';

interface AttachmentViewerProps {
  attachment: Attachment;
  onShare: () => void;
}

export function AttachmentViewer({ attachment, onShare }: AttachmentViewerProps): ReactElement {
  const { data: file, isError, refetch } = useAttachmentFile(attachment);
  const [hasPdfError, setHasPdfError] = useState(false);
  const fileType = getFileType(attachment.mime);

  if (isError) {
    return (
      <ScreenScrollView>
        <ErrorState
          title="Couldn’t download this file"
          message="It isn’t on this device yet. Check your connection."
          onRetry={() => void refetch()}
        />
      </ScreenScrollView>
    );
  }
  if (!file) {
    return (
      <View accessible role="progressbar" aria-label="Downloading" style={styles.loading}>
        <Skeleton height="100%" borderRadius={radius.card} style={StyleSheet.absoluteFill} />
        <Spinner />
        <Text variant="row" color="textSecondary">
          Downloading…
        </Text>
      </View>
    );
  }
  if (fileType === 'image') {
    return <ImageViewer attachment={attachment} uri={file.uri} />;
  }
  if (fileType === 'pdf' && !hasPdfError) {
    return <PdfViewer file={file} onError={() => setHasPdfError(true)} />;
  }

  const { icon, tone } = FILE_TYPE_APPEARANCES[fileType];
  return (
    <ScreenScrollView>
      <EmptyState
        icon={icon}
        tone={tone}
        title="No preview for this file"
        message="You can open it in another app, or save it."
        action={{ label: 'Open in…', icon: 'open-in-new', onPress: onShare }}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    margin: spacing.lg,
  },
});
