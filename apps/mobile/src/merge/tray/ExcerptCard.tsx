import { Card, Icon, IconButton, sizes, spacing, Text, Touchable } from '@branchlight/design';
import { convertToPlainText } from '@branchlight/design/markdown';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { SourceDescription } from '../describeSource';
import { SourceLabel } from '../SourceLabel';

interface ExcerptCardProps {
  excerptNumber: number;
  text: string;
  source: SourceDescription;
  onOpen: () => void;
  onRemove: () => void;
}

export function ExcerptCard({
  excerptNumber,
  text,
  source,
  onOpen,
  onRemove,
}: ExcerptCardProps): ReactElement {
  const preview = useMemo(() => convertToPlainText(text).replace(/\s+/g, ' '), [text]);

  return (
    <Card role="group" aria-label={`Part ${excerptNumber}`} style={styles.card}>
      <View style={styles.header}>
        <SourceLabel excerptNumber={excerptNumber} source={source} />
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="drag-horizontal-variant" color="textTertiary" />
          </View>
        </Sortable.Handle>
        <IconButton
          icon="close"
          iconSize={18}
          label={`Remove part ${excerptNumber}`}
          onPress={onRemove}
        />
      </View>
      <Touchable
        accessibilityHint="Shows the whole part, and lets you move it"
        onPress={onOpen}
        style={styles.preview}
      >
        <Text variant="row" numberOfLines={2}>
          {preview}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  preview: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
