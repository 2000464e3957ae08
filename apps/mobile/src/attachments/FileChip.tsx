import {
  createThemedStyles,
  IconTile,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FILE_TYPE_APPEARANCES, getFileType } from './attachmentLabels';

export interface FileChipProps {
  name: string;
  mimeType: string;
  /** Covers the file type's icon. */
  thumbnail?: ReactNode;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The line under the name. */
  children: ReactNode;
}

export function FileChip({
  name,
  mimeType,
  thumbnail,
  action,
  trailing,
  style,
  children,
}: FileChipProps): ReactElement {
  const styles = useStyles();
  const { icon, tone } = FILE_TYPE_APPEARANCES[getFileType(mimeType)];
  const bodyStyle = [styles.body, !trailing && styles.lastChild];
  const body = (
    <>
      <View style={styles.thumbnail}>
        <IconTile icon={icon} tone={tone} />
        <View style={StyleSheet.absoluteFill}>{thumbnail}</View>
      </View>
      <View style={styles.texts}>
        <Text variant="captionStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {children}
      </View>
    </>
  );

  return (
    <View style={[styles.chip, style]}>
      {action ? (
        <Touchable aria-label={action.label} onPress={action.onPress} style={bodyStyle}>
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    maxWidth: 260,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  lastChild: { paddingRight: spacing.md },
  thumbnail: { overflow: 'hidden', borderRadius: radius.control },
  texts: { flexShrink: 1, minWidth: 80 },
}));
