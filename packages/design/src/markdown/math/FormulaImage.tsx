import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/themes';
import { typography, type TextVariant } from '../../theme/typography';
import type { TypesetFormula } from './typesetFormula';

interface FormulaImageProps {
  formula: TypesetFormula;
  tex: string;
  pointsPerEx: number;
  color?: ColorName;
  /** Lowers the image, whose bottom edge a text view places on the baseline. */
  isInline?: boolean;
}

const EX_PER_EM = 0.5;

export function usePointsPerEx(variant: TextVariant = 'body'): number {
  return typography[variant].fontSize * EX_PER_EM * useWindowDimensions().fontScale;
}

export const FormulaImage = memo(function FormulaImage({
  formula,
  tex,
  pointsPerEx,
  color = 'textPrimary',
  isInline = false,
}: FormulaImageProps): ReactNode {
  const { colors } = useTheme();
  const size = { width: formula.width * pointsPerEx, height: formula.height * pointsPerEx };
  const depth = isInline ? formula.depth * pointsPerEx : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={tex}
      style={{ width: size.width, height: size.height - depth }}
    >
      <View style={{ position: 'absolute', ...size }}>
        {/* On iOS, a reused SVG node keeps its transform if the next formula gives it none. */}
        <SvgXml key={tex} xml={formula.svg} color={colors[color]} {...size} />
      </View>
    </View>
  );
});
