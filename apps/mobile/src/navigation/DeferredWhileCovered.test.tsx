import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, useContext } from 'react';
import { Text, View } from 'react-native';

import { DeferredWhileCovered } from './DeferredWhileCovered';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const TextContext = createContext('');

function TextScreen() {
  return (
    <DeferredWhileCovered>
      <Text testID="text">{useContext(TextContext)}</Text>
    </DeferredWhileCovered>
  );
}

function TabsScreen() {
  return (
    <Tab.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Tab" component={TextScreen} />
      <Tab.Screen name="OtherTab">{() => <View />}</Tab.Screen>
    </Tab.Navigator>
  );
}

function renderStack(firstScreen = TextScreen) {
  const navigation = createNavigationContainerRef();
  const createStack = (text: string) => (
    <TextContext value={text}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="First" component={firstScreen} />
          <Stack.Screen name="Cover">{() => <View />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </TextContext>
  );
  render(createStack('Old'));
  return { navigation, changeText: () => screen.rerender(createStack('New')) };
}

function changeCoveredText(firstScreen = TextScreen) {
  const { navigation, changeText } = renderStack(firstScreen);
  act(() => navigation.navigate('Cover'));
  changeText();
  return navigation;
}

function getText() {
  return screen.getByTestId('text', { includeHiddenElements: true });
}

jest.useFakeTimers();

test('the top screen renders a change at once', () => {
  renderStack().changeText();

  expect(getText()).toHaveTextContent('New');
});

test('a covered screen does not render a change', () => {
  changeCoveredText();

  expect(getText()).toHaveTextContent('Old');
});

test('a covered screen is current as soon as it is the top screen', () => {
  const navigation = changeCoveredText();

  act(() => navigation.goBack());

  expect(getText()).toHaveTextContent('New');
});

test.each([
  ['screen', TextScreen],
  ['tab', TabsScreen],
])('a covered %s renders its changes when a back swipe starts to reveal it', (_, firstScreen) => {
  changeCoveredText(firstScreen);

  fireEvent(getText(), 'willAppear');

  expect(getText()).toHaveTextContent('New');
});

test('a second back swipe renders a change that followed a cancelled one', () => {
  const { navigation, changeText } = renderStack();
  act(() => navigation.navigate('Cover'));
  fireEvent(getText(), 'willAppear');
  changeText();

  fireEvent(getText(), 'willAppear');

  expect(getText()).toHaveTextContent('New');
});

test('a tab is current as soon as it is selected again', () => {
  const { navigation, changeText } = renderStack(TabsScreen);
  act(() => navigation.navigate('OtherTab'));
  changeText();

  act(() => navigation.navigate('Tab'));

  expect(getText()).toHaveTextContent('New');
});
