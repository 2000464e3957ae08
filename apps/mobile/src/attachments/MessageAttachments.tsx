import { createThemedStyles, radius, sizes, spacing, Touchable } from '@branchlight/design';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Attachment } from '../api/schema';
import { useStackNavigation } from '../navigation/routes';
import { AttachmentChip } from './AttachmentChip';
import { AttachmentImage } from './AttachmentImage';
import { getFileType } from './attachmentLabels';
import { getImageFrame } from './imageFrame';

interface MessageAttachmentsProps {
  attachments: Attachment[];
  align: 'start' | 'end';
}

interface ImageTileProps {
  attachment: Attachment;
  frame: ViewStyle;
}

export function MessageAttachments({ attachments, align }: MessageAttachmentsProps): ReactNode {
  const styles = useStyles();
  if (attachments.length === 0) {
    return null;
  }

  const alignment = `flex-${align}` as const;
  const images = attachments.filter((attachment) => getFileType(attachment.mime) === 'image');
  const files = attachments.filter((attachment) => !images.includes(attachment));

  return (
    <View style={[styles.attachments, { alignItems: alignment }]}>
      {images.length > 0 && (
        <View style={[styles.images, { justifyContent: alignment }]}>
          {images.map((image) => (
            <ImageTile
              key={image.id}
              attachment={image}
              frame={getImageFrame(image, images.length)}
            />
          ))}
        </View>
      )}
      {files.map((file) => (
        <AttachmentChip key={file.id} attachment={file} />
      ))}
    </View>
  );
}

function ImageTile({ attachment, frame }: ImageTileProps): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();

  return (
    <Touchable
      aria-label={`Open ${attachment.fileName}`}
      onPress={() => navigation.navigate('Attachment', { attachment })}
      style={[styles.tile, frame]}
    >
      <AttachmentImage attachment={attachment} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attachments: { alignSelf: 'stretch', gap: spacing.xs },
  images: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
