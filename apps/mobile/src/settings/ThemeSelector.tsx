import { SegmentedControl } from '@branchlight/design';
import type { ReactElement } from 'react';

import { useThemeSetting } from './ThemePreferenceProvider';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSelector(): ReactElement {
  const { preference, savePreference } = useThemeSetting();
  return (
    <SegmentedControl
      label="Theme"
      options={THEME_OPTIONS}
      value={preference}
      onChange={savePreference}
    />
  );
}
