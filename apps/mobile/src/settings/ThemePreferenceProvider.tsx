import { ThemeProvider, type PreferredTheme } from '@branchlight/design';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';

import { showErrorToast } from '../api/showErrorToast';
import { useRequiredContext } from '../common/useRequiredContext';
import { useNativeServices } from '../native/NativeServicesProvider';

interface ThemePreferenceProviderProps {
  children: ReactNode;
}

interface ThemeSetting {
  preference: PreferredTheme;
  savePreference: (preference: PreferredTheme) => void;
}

const STORAGE_KEY = 'device/themePreference';
const preferenceSchema = z.enum(['system', 'light', 'dark']);

const ThemeSettingContext = createContext<ThemeSetting | null>(null);

/** Applies the device's saved theme. It renders nothing until that is known, to avoid a flash. */
export function ThemePreferenceProvider({ children }: ThemePreferenceProviderProps): ReactNode {
  const { appearance, keyValueStorage } = useNativeServices();
  const [preference, setPreference] = useState<PreferredTheme | null>(null);

  useEffect(() => {
    keyValueStorage
      .getMany([STORAGE_KEY])
      .then((entries) => setPreference(preferenceSchema.parse(entries[STORAGE_KEY] ?? 'system')))
      .catch(() => setPreference('system'));
  }, [keyValueStorage]);
  useEffect(() => appearance.setColorScheme(preference ?? 'system'), [appearance, preference]);

  const setting = useMemo(() => {
    function savePreference(newPreference: PreferredTheme): void {
      setPreference(newPreference);
      keyValueStorage.setMany({ [STORAGE_KEY]: newPreference }).catch(showErrorToast);
    }
    return preference && { preference, savePreference };
  }, [keyValueStorage, preference]);

  return (
    setting && (
      <ThemeSettingContext value={setting}>
        <ThemeProvider preference={setting.preference}>{children}</ThemeProvider>
      </ThemeSettingContext>
    )
  );
}

export function useThemeSetting(): ThemeSetting {
  return useRequiredContext(ThemeSettingContext, 'ThemePreferenceProvider');
}
