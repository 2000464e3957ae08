import {
  BottomBar,
  Button,
  IconTile,
  PreferenceRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  StackHeader,
} from '@branchlight/design';
import { useQueryClient } from '@tanstack/react-query';
import { shuffle } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRequireConsent } from '../../consent/useRequireConsent';
import { getSnapshot } from '../../messages/conversationQuery';
import { useNewConversation } from '../../messages/newConversationStore';
import type { PromptSubmission } from '../../messages/sending/promptSubmission';
import { useSendPrompt } from '../../messages/sending/useSendPrompt';
import { CostEstimateLabel } from '../../models/CostEstimateLabel';
import { MIN_COMPARED_MODELS } from '../../models/modelSelection';
import { useReplyEstimate } from '../../models/useCostEstimate';
import { useStackNavigation } from '../../navigation/routes';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { ComparedModelList } from './ComparedModelList';
import { useComparisonOptions } from './useComparisonOptions';

interface ComparisonFormProps {
  conversationId: string;
  submission: Pick<PromptSubmission, 'parentId' | 'prompt' | 'startsBranch'>;
  isPromptReady: boolean;
  /** Called once the server has accepted the prompt. */
  onStarted?: () => void;
  /** The prompt, or its input. */
  children: ReactNode;
}

export function ComparisonForm({
  conversationId,
  submission,
  isPromptReady,
  onStarted,
  children,
}: ComparisonFormProps): ReactElement {
  const { parentId, prompt } = submission;
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const requireConsent = useRequireConsent();
  const newConversation = useNewConversation(conversationId);
  const send = useSendPrompt(conversationId);
  const { modelIds, setModelIds, isBlind, setIsBlind } = useComparisonOptions();

  const hasEnoughModels = modelIds.length >= MIN_COMPARED_MODELS;
  const canStart = useConnectionStatus() === 'online' && isPromptReady && hasEnoughModels;
  const estimatedPrompt = prompt && {
    content: prompt.content,
    attachmentIds: prompt.attachments?.map(({ id }) => id),
  };
  const estimate = useReplyEstimate(
    canStart
      ? { conversationId, parentId, prompt: estimatedPrompt, modelIds, newConversation }
      : null,
  );

  function openComparison({ replyIds }: { replyIds: string[] }): void {
    const messages = getSnapshot(queryClient, conversationId)?.messages;
    const compareGroupId = messages?.find(({ id }) => id === replyIds[0])?.compareGroupId;
    if (compareGroupId && navigation.isFocused()) {
      navigation.replace('Compare', { conversationId, compareGroupId });
    }
    onStarted?.();
  }

  function startComparison(): void {
    const columnModelIds = isBlind ? shuffle([...modelIds]) : modelIds;
    // The mutation reports its own errors. Unlike a `mutate` callback, this outlives the screen.
    send
      .mutateAsync({ ...submission, modelIds: columnModelIds, isBlind })
      .then(openComparison, () => undefined);
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Compare"
          subtitle="One prompt, several models"
          backVariant="close"
          onBack={() => navigation.goBack()}
        />
      }
    >
      <ScreenScrollView>
        {children}
        <ComparedModelList modelIds={modelIds} onChange={setModelIds} />
        <RowGroup>
          <PreferenceRow
            title="Blind mode"
            subtitle="Shuffle answers and hide names until you keep one"
            leading={<IconTile icon="eye-off-outline" />}
            value={isBlind}
            onValueChange={setIsBlind}
          />
        </RowGroup>
      </ScreenScrollView>
      <BottomBar>
        {canStart && (
          <View style={styles.estimate}>
            <CostEstimateLabel estimate={estimate} />
          </View>
        )}
        <Button
          label={
            hasEnoughModels
              ? `Compare ${modelIds.length} models`
              : `Choose at least ${MIN_COMPARED_MODELS} models`
          }
          icon="view-column-outline"
          disabled={!canStart}
          isLoading={send.isPending}
          onPress={() => {
            Keyboard.dismiss();
            requireConsent(startComparison);
          }}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  estimate: { alignItems: 'center' },
});
