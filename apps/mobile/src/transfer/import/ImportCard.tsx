import {
  Card,
  IconTile,
  spacing,
  Text,
  useAnnouncement,
  type IconName,
  type Tone,
} from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ImportCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  fileName?: string;
  children: ReactNode;
}

export function ImportCard({
  icon,
  tone,
  title,
  fileName,
  children,
}: ImportCardProps): ReactElement {
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
          {fileName !== undefined && (
            <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
