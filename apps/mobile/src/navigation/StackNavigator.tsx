import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AttachmentScreen } from '../screens/AttachmentScreen';
import { ContextPreviewScreen } from '../screens/ContextPreviewScreen';
import { CreditHistoryScreen } from '../screens/CreditHistoryScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { PersonaEditorScreen } from '../screens/PersonaEditorScreen';
import { TreeScreen } from '../screens/TreeScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Attachment" component={AttachmentScreen} />
      <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
      <Stack.Screen name="PersonaEditor" component={PersonaEditorScreen} />
      <Stack.Screen name="ContextPreview" component={ContextPreviewScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      {/* iOS 26 starts a back swipe anywhere on the screen, which would interrupt panning. */}
      <Stack.Screen
        name="Tree"
        component={TreeScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
