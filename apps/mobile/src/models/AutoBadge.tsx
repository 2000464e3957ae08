import {
  Badge,
  IconTile,
  ListRow,
  RowGroup,
  Sheet,
  Text,
  Touchable,
  type IconName,
} from '@branchlight/design';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Message, PromptClass, RoutingReason } from '../api/schema';
import { useModelLabel } from './useModels';

interface AutoBadgeProps {
  reply: Pick<Message, 'modelId' | 'routingReason'>;
}

interface Explanation {
  icon: IconName;
  title: string;
  subtitle: string;
}

const TASK_EXPLANATIONS: Record<PromptClass, Explanation> = {
  code: {
    icon: 'code-braces',
    title: 'Your prompt is about code',
    subtitle: 'Auto looked only at models that are good at programming.',
  },
  image: {
    icon: 'image-outline',
    title: 'You asked for an image',
    subtitle: 'Auto looked only at models that create images.',
  },
  long_attachment: {
    icon: 'file-document-outline',
    title: 'The chat has a long document',
    subtitle: 'Auto looked only at models that read long documents.',
  },
  general: {
    icon: 'chat-outline',
    title: 'This is a general question',
    subtitle: 'Any model that can read what you sent will do.',
  },
};

const LOWEST_COST_EXPLANATION: Explanation = {
  icon: 'tag-outline',
  title: 'It costs the least',
  subtitle: 'Of those, it’s the cheapest that you can use.',
};

const KEY_EXPLANATION: Explanation = {
  icon: 'key-outline',
  title: 'Your key covers it',
  subtitle: 'It’s the cheapest of those that run on your own key, so it used no credits.',
};

/** The "Auto" label of a routed reply. It opens the reasons for the choice of model. */
export function AutoBadge({ reply }: AutoBadgeProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `Why Auto chose ${useModelLabel(reply.modelId)}`;
  const badge = <Badge label="Auto" tone="accent" />;

  if (reply.routingReason === null) {
    return badge;
  }
  return (
    <>
      <Touchable aria-label={title} onPress={() => setIsSheetOpen(true)} style={styles.target}>
        {badge}
      </Touchable>
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <RoutingExplanation reason={reply.routingReason} />
      </Sheet>
    </>
  );
}

function RoutingExplanation({ reason }: { reason: RoutingReason }): ReactNode {
  const explanations = [
    TASK_EXPLANATIONS[reason.promptClass],
    reason.isKeyPreferred ? KEY_EXPLANATION : LOWEST_COST_EXPLANATION,
  ];
  return (
    <>
      <RowGroup>
        {explanations.map(({ icon, ...texts }) => (
          <ListRow key={icon} {...texts} leading={<IconTile icon={icon} tone="accent" />} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        Choosing costs nothing. For a second opinion, regenerate the reply with another model.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
});
