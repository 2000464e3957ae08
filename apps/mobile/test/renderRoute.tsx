import { CommonActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import type { StackParamList } from '../src/navigation/routes';
import { StackNavigator } from '../src/navigation/StackNavigator';
import type { TestApp } from './createTestApp';

/** Renders the app's real navigator and opens one route. */
export function renderRoute<RouteName extends keyof StackParamList>(
  app: TestApp,
  routeName: RouteName,
  params?: StackParamList[RouteName],
) {
  app.render(<StackNavigator />);
  act(() => app.navigation.dispatch(CommonActions.navigate(routeName, params)));
}
