import { memo, useMemo, useState, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { Text } from '../../content/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/themes';
import { radius, sizes, spacing } from '../../theme/tokens';
import { HorizontalScroller } from '../HorizontalScroller';
import { useMarkdownHandlers } from '../MarkdownHandlers';
import { CopyCodeButton } from './CopyCodeButton';
import { createIncrementalHighlighter, type CodeChunk } from './highlightCode';

interface FencedCodeProps {
  code: string;
  language: string;
}

const SCOPE_COLORS: Record<string, ColorName> = {
  keyword: 'purple',
  literal: 'purple',
  doctag: 'purple',
  'selector-tag': 'purple',
  type: 'blue',
  title: 'blue',
  section: 'blue',
  'selector-class': 'blue',
  'selector-id': 'blue',
  built_in: 'cyan',
  attr: 'cyan',
  attribute: 'cyan',
  string: 'accent',
  regexp: 'accent',
  addition: 'accent',
  number: 'warning',
  symbol: 'warning',
  bullet: 'warning',
  name: 'pink',
  meta: 'pink',
  variable: 'pink',
  deletion: 'danger',
  comment: 'textTertiary',
};

const CodeLines = memo(function CodeLines({ chunk }: { chunk: CodeChunk }): ReactNode {
  const { colors } = useTheme();

  return (
    <Text variant="code">
      {chunk.map(({ text, scope = '' }, index) => {
        const colorName = SCOPE_COLORS[scope];
        if (!colorName) {
          return text;
        }
        return (
          <NativeText key={index} style={{ color: colors[colorName] }}>
            {text}
          </NativeText>
        );
      })}
    </Text>
  );
});

export function FencedCode({ code, language }: FencedCodeProps): ReactNode {
  const styles = useStyles();
  const { onCopyCode } = useMarkdownHandlers();
  const [highlightCode] = useState(createIncrementalHighlighter);
  const chunks = useMemo(() => highlightCode(code, language), [highlightCode, code, language]);

  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.language}>
          {language || 'text'}
        </Text>
        {onCopyCode && <CopyCodeButton onPress={() => onCopyCode(code)} />}
      </View>
      <HorizontalScroller contentStyle={styles.code}>
        {chunks.map((chunk, index) => (
          <CodeLines key={index} chunk={chunk} />
        ))}
      </HorizontalScroller>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.codeBackground,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  language: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  code: { padding: spacing.md },
}));
