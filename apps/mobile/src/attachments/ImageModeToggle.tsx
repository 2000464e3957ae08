import { IconButton } from '@branchlight/design';
import type { ReactElement } from 'react';

interface ImageModeToggleProps {
  isSelected: boolean;
  isDisabled: boolean;
  onChange: (isSelected: boolean) => void;
}

export function ImageModeToggle({
  isSelected,
  isDisabled,
  onChange,
}: ImageModeToggleProps): ReactElement {
  return (
    <IconButton
      icon={isSelected ? 'image' : 'image-outline'}
      label="Create an image"
      isChecked={isSelected}
      disabled={isDisabled}
      onPress={() => onChange(!isSelected)}
    />
  );
}
