import { Sheet, Text, TextInput } from '@branchlight/design';
import { convertToPlainText } from '@branchlight/design/markdown';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

interface SelectableTextProps {
  text: string;
  isMarkdown: boolean;
}

interface TextSelectionSheetProps extends SelectableTextProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TextSelectionSheet({
  isOpen,
  onClose,
  ...textProps
}: TextSelectionSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title="Select text"
      subtitle="Touch and hold to select"
      onClose={onClose}
    >
      <SelectableText {...textProps} />
    </Sheet>
  );
}

/** Part of a text can be selected only in a `TextInput` on iOS, and only in a `Text` on Android. */
function SelectableText({ text, isMarkdown }: SelectableTextProps): ReactElement {
  const plainText = isMarkdown ? convertToPlainText(text) : text;
  return Platform.OS === 'ios' ? (
    <TextInput
      aria-label="Message text"
      multiline
      readOnly
      scrollEnabled={false}
      value={plainText}
    />
  ) : (
    <Text selectable>{plainText}</Text>
  );
}
