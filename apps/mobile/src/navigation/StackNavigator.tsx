import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AttachmentScreen } from '../screens/AttachmentScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { CompareSetupScreen } from '../screens/CompareSetupScreen';
import { ContextPreviewScreen } from '../screens/ContextPreviewScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { CreditHistoryScreen } from '../screens/CreditHistoryScreen';
import { ExcerptPickerScreen } from '../screens/ExcerptPickerScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { MergeTrayScreen } from '../screens/MergeTrayScreen';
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
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
      <Stack.Screen name="PersonaEditor" component={PersonaEditorScreen} />
      <Stack.Screen name="ContextPreview" component={ContextPreviewScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      {/* iOS 26 starts a back swipe anywhere on the screen, which would interrupt panning. */}
      <Stack.Screen
        name="Tree"
        component={TreeScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Group
        screenOptions={{ animation: 'slide_from_bottom', fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="CompareSetup" component={CompareSetupScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="ExcerptPicker" component={ExcerptPickerScreen} />
        <Stack.Screen name="MergeTray" component={MergeTrayScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
