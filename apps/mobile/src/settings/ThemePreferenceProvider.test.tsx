import { render, waitFor } from '@testing-library/react-native';

import { createFakeNativeServices } from '../../test/createFakeNativeServices';
import { NativeServicesProvider } from '../native/NativeServicesProvider';
import { ThemePreferenceProvider } from './ThemePreferenceProvider';

test('applies the saved theme to the system interface', async () => {
  const services = createFakeNativeServices();
  await services.keyValueStorage.setMany({ 'device/themePreference': 'light' });

  render(
    <NativeServicesProvider services={services}>
      <ThemePreferenceProvider />
    </NativeServicesProvider>,
  );

  await waitFor(() => expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith('light'));
});
