import {
  formatNumber,
  IconTile,
  ListRow,
  Text,
  type IconName,
  type Tone,
} from '@branchlight/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttemptKind, CreditHistoryEntry } from '../../api/schema';
import { formatClockTime } from '../../common/formatClockTime';
import { useStackNavigation } from '../../navigation/routes';

interface CreditHistoryRowProps {
  entry: CreditHistoryEntry;
}

const USAGE_KINDS: Record<AttemptKind, { label: string; icon: IconName; tone: Tone }> = {
  chat: { label: 'Reply', icon: 'chat-outline', tone: 'neutral' },
  compare: { label: 'Compare', icon: 'view-column-outline', tone: 'blue' },
  differences: { label: 'Differences', icon: 'compare-horizontal', tone: 'blue' },
  merge: { label: 'Merge', icon: 'call-merge', tone: 'purple' },
  image: { label: 'Image', icon: 'image-outline', tone: 'pink' },
};

export function CreditHistoryRow({ entry }: CreditHistoryRowProps): ReactNode {
  const navigation = useStackNavigation();
  const amount = <EntryAmount entry={entry} />;

  if (entry.usage === null) {
    const isRefund = entry.delta < 0;
    return (
      <ListRow
        title="Credit pack"
        subtitle={isRefund ? 'Refunded by the store' : 'Purchase'}
        leading={
          isRefund ? (
            <IconTile icon="minus" tone="neutral" />
          ) : (
            <IconTile icon="plus" tone="accent" />
          )
        }
        trailing={amount}
      />
    );
  }

  const { kind, modelLabel, conversationId, conversationTitle, messageId } = entry.usage;
  const { label, icon, tone } = USAGE_KINDS[kind];
  const focusMessageId = messageId ?? undefined;
  return (
    <ListRow
      title={conversationTitle ?? 'Deleted chat'}
      titleColor={conversationId ? 'textPrimary' : 'textTertiary'}
      subtitle={`${label} · ${modelLabel}`}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={amount}
      onPress={
        conversationId
          ? () => navigation.navigate('Conversation', { conversationId, focusMessageId })
          : undefined
      }
    />
  );
}

function EntryAmount({ entry }: CreditHistoryRowProps): ReactNode {
  const isAddition = entry.delta > 0;
  return (
    <View>
      <Text variant="rowStrong" color={isAddition ? 'accent' : 'textPrimary'} align="right">
        {`${isAddition ? '+' : '−'}${formatNumber(Math.abs(entry.delta))}`}
      </Text>
      <Text variant="caption" color="textTertiary" align="right">
        {formatClockTime(new Date(entry.createdAt))}
      </Text>
    </View>
  );
}
