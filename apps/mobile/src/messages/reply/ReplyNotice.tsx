import { Card, IconTile, spacing, Text, type IconName, type Tone } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ReplyNoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** Buttons for what the user can do next. */
  children?: ReactNode;
}

/** Explains why a reply is missing or incomplete. */
export function ReplyNotice({
  icon,
  tone,
  title,
  detail,
  children,
}: ReplyNoticeProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="rowStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
