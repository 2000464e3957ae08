import {
  BottomBar,
  Button,
  createRequiredTextSchema,
  FormTextField,
  ScreenScrollView,
  showToast,
  Text,
} from '@branchlight/design';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { useApiClient } from '../api/apiClient';
import { sendFeedback } from '../api/feedbackApi';
import { useCurrentUser } from '../auth/useCurrentUser';
import { defineAccountStore, useAccountStoreApi } from '../offline/accountStores';
import { useConnectionStatus } from '../offline/useConnectionStatus';

interface FeedbackFormProps {
  onSent: () => void;
}

const MAX_FEEDBACK_LENGTH = 2000;

const formSchema = z.object({
  text: createRequiredTextSchema('Write your feedback first', MAX_FEEDBACK_LENGTH),
});

/** Each version of the text has its own id, so sending it twice stores it once. */
const draftStore = defineAccountStore({
  initialState: { id: '', text: '' },
  persistence: { name: 'feedbackDraft', schema: z.object({ id: z.string(), text: z.string() }) },
});

export function FeedbackForm({ onSent }: FeedbackFormProps): ReactElement {
  const apiClient = useApiClient();
  const draft = useAccountStoreApi(draftStore);
  const email = useCurrentUser().data?.email;
  const receiptHint = email ? `A receipt goes to ${email}` : undefined;
  const isOnline = useConnectionStatus() === 'online';
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: draft.getState().text },
  });
  const feedbackMutation = useMutation({
    mutationFn: (text: string) => sendFeedback(apiClient, { id: draft.getState().id, text }),
    onSuccess() {
      draft.setState(draftStore.initialState);
      showToast({ type: 'success', title: 'Feedback sent. Thank you.' });
    },
  });
  const submitForm = handleSubmit(({ text }) =>
    feedbackMutation.mutate(text, { onSuccess: onSent }),
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.setState({ id: createUuid(), text: values.text }),
      }),
    [subscribe, draft],
  );

  return (
    <>
      <ScreenScrollView>
        <Text color="textSecondary">
          Tell us what works, what doesn’t and what’s missing. Your chats are not included.
        </Text>
        <FormTextField
          control={control}
          name="text"
          label="Your feedback"
          hint={isOnline ? receiptHint : 'Reconnect to send this. Your text is saved.'}
          characterLimit={MAX_FEEDBACK_LENGTH}
          multiline
          style={styles.input}
        />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Send"
          isLoading={feedbackMutation.isPending}
          disabled={!isOnline}
          onPress={() => void submitForm()}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 180 },
});
