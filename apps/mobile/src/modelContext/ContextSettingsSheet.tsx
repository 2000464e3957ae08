import {
  Banner,
  IconTile,
  ListRow,
  PreferenceRow,
  RowGroup,
  SectionHeader,
  Sheet,
} from '@branchlight/design';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Persona } from '../api/schema';
import { useIsMemoryEnabled } from '../memory/useMemory';
import { useConversationSettings } from '../messages/useConversationSettings';
import { useStackNavigation } from '../navigation/routes';
import { useConnectionStatus } from '../offline/useConnectionStatus';
import { PersonaOptions } from '../personas/PersonaOptions';
import type { NextRequest } from './useContextPreview';

interface ContextSettingsProps {
  request: NextRequest;
  /** Called when the user picks a persona that has a default model. */
  onUsePersonaModel: () => void;
  onClose: () => void;
}

interface ContextSettingsSheetProps extends ContextSettingsProps {
  isOpen: boolean;
}

/** Hidden while a screen that it opened is in front, and shown again on return. */
export function ContextSettingsSheet({
  isOpen,
  ...settingsProps
}: ContextSettingsSheetProps): ReactElement {
  const isFocused = useIsFocused();

  return (
    <Sheet isOpen={isOpen && isFocused} title="Persona and memory" onClose={settingsProps.onClose}>
      <ContextSettings {...settingsProps} />
    </Sheet>
  );
}

function ContextSettings({
  request,
  onUsePersonaModel,
  onClose,
}: ContextSettingsProps): ReactElement {
  const navigation = useStackNavigation();
  const settings = useConversationSettings(request.conversationId);
  const isMemoryEnabled = useIsMemoryEnabled();
  const isReadOnly = useConnectionStatus() !== 'online' && !settings.isNew;

  function selectPersona(persona: Persona | null): void {
    const personaId = persona?.id ?? null;
    if (personaId !== settings.personaId) {
      settings.updateSettings({ personaId });
      if (persona?.defaultModelId) {
        onUsePersonaModel();
      }
    }
    onClose();
  }

  return (
    <>
      {isReadOnly && (
        <Banner icon="cloud-off-outline" message="Reconnect to change these settings." />
      )}
      <RowGroup>
        <PreferenceRow
          title="Use memory in this chat"
          subtitle={isMemoryEnabled ? 'Sends your saved items' : 'Memory is off for all chats'}
          leading={<IconTile icon="bookmark-outline" tone="warning" />}
          value={isMemoryEnabled && settings.memoryEnabled}
          disabled={isReadOnly || !isMemoryEnabled}
          onValueChange={(memoryEnabled) => settings.updateSettings({ memoryEnabled })}
        />
        <ListRow
          title="What the model sees"
          subtitle="Everything in your next request"
          leading={<IconTile icon="eye-outline" tone="blue" />}
          hasChevron
          onPress={() => navigation.navigate('ContextPreview', request)}
        />
      </RowGroup>
      <SectionHeader title="Persona" />
      <PersonaOptions
        selectedPersonaId={settings.personaId}
        disabled={isReadOnly}
        onSelect={selectPersona}
      />
    </>
  );
}
