import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {useSessionLinking} from '@/navigation/useSessionLinking';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

function EmptyScene() {
  return null;
}

function TestNavigator({isSignedIn}: {isSignedIn: boolean}) {
  return (
    <NavigationContainer
      ref={navigation}
      linking={useSessionLinking(isSignedIn, navigation)}>
      <Stack.Navigator>
        {(isSignedIn ? ['Tabs', 'Stats'] : ['SignIn']).map(name => (
          <Stack.Screen key={name} name={name} component={EmptyScene} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function listRouteNames() {
  return navigation.getRootState()?.routes.map(route => route.name);
}

async function signInAfterLink() {
  const {rerender} = render(<TestNavigator isSignedIn={false} />);
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  const [, receiveUrl] = jest
    .mocked(Linking.addEventListener)
    .mock.calls.at(-1)!;
  act(() => receiveUrl({url: 'cueline://stats'}));
  rerender(<TestNavigator isSignedIn />);
  return rerender;
}

test('a link received while signed out opens above the tabs after sign-in', async () => {
  await signInAfterLink();

  expect(listRouteNames()).toEqual(['Tabs', 'Stats']);
});

test('a link that launched the app while signed out opens after sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('cueline://stats');
  const {rerender} = render(<TestNavigator isSignedIn={false} />);
  await waitFor(() => expect(navigation.isReady()).toBe(true));

  rerender(<TestNavigator isSignedIn />);

  expect(listRouteNames()).toEqual(['Tabs', 'Stats']);
});

test('a deferred link does not open again for the next account', async () => {
  const rerender = await signInAfterLink();

  rerender(<TestNavigator isSignedIn={false} />);
  rerender(<TestNavigator isSignedIn />);

  expect(listRouteNames()).toEqual(['Tabs']);
});
