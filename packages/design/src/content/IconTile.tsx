import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../theme/themes';
import { radius } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type IconTileProps = ({ icon: IconName } | { text: string }) & {
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
};

const TILE_SIZES = {
  small: { side: 20, borderRadius: radius.small, iconSize: 14, textVariant: 'labelStrong' },
  medium: { side: 36, borderRadius: radius.control, iconSize: 20, textVariant: 'rowStrong' },
  large: { side: 64, borderRadius: radius.bubble, iconSize: 30, textVariant: 'headline' },
} as const;

/** A tinted square that holds an icon, an initial or a number. */
export function IconTile({
  tone = 'neutral',
  size = 'medium',
  ...content
}: IconTileProps): ReactElement {
  const { tints } = useTheme();
  const { side, borderRadius, iconSize, textVariant } = TILE_SIZES[size];

  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor: tints[tone] },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={iconSize} color={tone} />
      ) : (
        <Text variant={textVariant} color={tone} allowFontScaling={false}>
          {content.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
