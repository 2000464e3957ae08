import {
  createThemedStyles,
  Icon,
  IconButton,
  radius,
  spacing,
  Text,
  useAnnouncement,
} from '@branchlight/design';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Message } from '../../api/schema';
import { getMessagePreview } from '../../messages/messageText';
import { useSetComposerOptions, type ComposerTarget } from './composerStore';

interface PositionBannerProps {
  type: ComposerTarget['type'];
  message: Message;
}

const CONTENT = {
  branch: { icon: 'source-branch', title: 'New branch after', cancelLabel: 'Cancel branch' },
  edit: {
    icon: 'pencil-outline',
    title: 'Editing · the original stays',
    cancelLabel: 'Cancel edit',
  },
} as const;

/** Says where a branch or an edit starts, and offers to cancel it. */
export const PositionBanner = memo(function PositionBanner({
  type,
  message,
}: PositionBannerProps): ReactElement {
  const styles = useStyles();
  const setOptions = useSetComposerOptions(message.conversationId);
  const { icon, title, cancelLabel } = CONTENT[type];
  const preview = getMessagePreview(message);
  useAnnouncement(`${title}: ${preview}`);

  return (
    <View style={styles.banner}>
      <Icon name={icon} size={18} color="accent" />
      <View role="status" style={styles.texts}>
        <Text variant="captionStrong" color="accent" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {preview}
        </Text>
      </View>
      <IconButton
        icon="close"
        iconSize={18}
        label={cancelLabel}
        onPress={() => setOptions({ target: null })}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ tints }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: tints.accent,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
}));
