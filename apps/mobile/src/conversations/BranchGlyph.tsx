import { createThemedStyles, getBranchTone, radius, useTheme } from '@branchlight/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

interface BranchGlyphProps {
  branchCount: number;
}

const GLYPH_SIZE = 44;

// The root branch comes first. A conversation with more branches shows all three.
const BRANCH_SHAPES = [
  { path: 'M22 11V34', x: 22, y: 34 },
  { path: 'M22 17C22 23 32 21 32 29', x: 32, y: 29 },
  { path: 'M22 19C22 25 12 23 12 31', x: 12, y: 31 },
];

/** A miniature tree that shows at a glance whether a conversation has forks. */
export function BranchGlyph({ branchCount }: BranchGlyphProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const shapes = BRANCH_SHAPES.slice(0, branchCount).map((shape, index) => ({
    ...shape,
    color: colors[getBranchTone(index)],
  }));

  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={GLYPH_SIZE} height={GLYPH_SIZE}>
        {shapes.reverse().map(({ path, x, y, color }) => (
          <G key={path}>
            <Path d={path} stroke={color} strokeWidth={2} fill="none" />
            <Circle cx={x} cy={y} r={3} fill={color} />
          </G>
        ))}
        <Circle cx={22} cy={10} r={3} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignSelf: 'flex-start',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
