import { createThemedStyles, Icon, Skeleton } from '@branchlight/design';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import type { Attachment } from '../api/schema';
import { useAttachmentFile } from './useAttachmentFile';

/** Fills its parent with a stored image, which it downloads on first use. */
export function AttachmentImage({ attachment }: { attachment: Attachment }): ReactElement {
  const styles = useStyles();
  const { data: file, isError } = useAttachmentFile(attachment);

  if (file) {
    return <LocalImage uri={file.uri} />;
  }
  if (isError) {
    return (
      <View style={styles.unavailable}>
        <Icon name="image-off-outline" color="textTertiary" />
      </View>
    );
  }
  return <Skeleton height="100%" borderRadius={0} />;
}

/** Fills its parent. `resizeMethod` keeps Android from decoding a photo at its full size. */
export function LocalImage({ uri }: { uri: string }): ReactElement {
  const styles = useStyles();
  return <Image source={{ uri }} resizeMethod="resize" style={styles.image} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { flex: 1 },
  unavailable: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
