import {
  IconTile,
  Logo,
  spacing,
  Text,
  useIsTablet,
  type IconName,
  type Tone,
} from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

const FEATURES: { icon: IconName; tone: Tone; title: string; description: string }[] = [
  {
    icon: 'source-branch',
    tone: 'accent',
    title: 'Branch',
    description: 'Try another direction from any message',
  },
  {
    icon: 'view-column-outline',
    tone: 'blue',
    title: 'Compare',
    description: 'Ask up to four models at once',
  },
  {
    icon: 'call-merge',
    tone: 'purple',
    title: 'Merge',
    description: 'Turn the best parts into one answer',
  },
];

export function ProductIntroduction(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;

  return (
    <View
      style={[
        styles.introduction,
        isTablet && styles.tabletIntroduction,
        isCompact && styles.compactGap,
      ]}
    >
      <Logo size={isCompact ? 48 : 104} />
      <View style={styles.titles}>
        <Text variant="bodyStrong" color="accent">
          Branchlight
        </Text>
        <Text role="heading" variant={isCompact ? 'pageTitle' : 'display'}>
          {'See every option.\nDecide better.'}
        </Text>
      </View>
      <View style={[styles.features, isCompact && styles.compactGap]}>
        {FEATURES.map(({ icon, tone, title, description }) => (
          <View key={title} style={styles.feature}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.featureTexts}>
              <Text variant="rowStrong">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {description}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  tabletIntroduction: { flexGrow: 0, marginBottom: spacing.xxxl },
  compactGap: { gap: spacing.md },
  titles: { gap: spacing.sm },
  features: { gap: spacing.lg },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureTexts: { flex: 1 },
});
