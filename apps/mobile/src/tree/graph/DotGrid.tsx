import { useTheme } from '@branchlight/design';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import type { Size } from './geometry';

interface DotGridProps {
  size: Size;
}

const CELL_SIZE = 20;

export const DotGrid = memo(function DotGrid({ size }: DotGridProps): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={CELL_SIZE / 2} cy={CELL_SIZE / 2} r={1} fill={colors.border} />
          </Pattern>
        </Defs>
        <Rect {...size} fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});
