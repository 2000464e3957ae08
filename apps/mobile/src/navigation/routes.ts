import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Attachment } from '../api/schema';

export type TabParamList = {
  Chats: undefined;
  Personas: undefined;
  Memory: undefined;
  Billing: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Conversation: { conversationId: string; focusMessageId?: string };
  CreditHistory: undefined;
  Tree: { conversationId: string };
  CompareSetup:
    | { conversationId: string; parentId: string | null; startsBranch?: boolean }
    | { conversationId: string; promptMessageId: string };
  Compare: { conversationId: string; compareGroupId: string };
  ExcerptPicker: { conversationId: string; messageId: string };
  PersonaEditor: { personaId?: string; templateName?: string };
  ContextPreview: {
    conversationId: string;
    parentId: string | null;
    draftKey: string;
    modelId: string | null;
    generatesImage: boolean;
  };
  MergeTray: { conversationId: string };
  Feedback: undefined;
  Import: undefined;
  Export: undefined;
  Attachment: { attachment: Attachment };
};

export type StackScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

export type TabScreenProps<RouteName extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, RouteName>,
  NativeStackScreenProps<StackParamList>
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
