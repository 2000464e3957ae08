import { Screen, StackHeader } from '@branchlight/design';
import type { ReactElement } from 'react';

import { FeedbackForm } from '../feedback/FeedbackForm';
import type { StackScreenProps } from '../navigation/routes';

export function FeedbackScreen({ navigation }: StackScreenProps<'Feedback'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Feedback" onBack={() => navigation.goBack()} />}>
      <FeedbackForm onSent={() => navigation.goBack()} />
    </Screen>
  );
}
