import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {Modal} from 'react-native';
import {Provider} from 'react-redux';

import {invalidateAllTags} from '@/data/api/tags';

import {renderComponent} from '../components/renderComponent';
import {advanceTime, type TestPhone} from '../data/TestPhone';

const Stack = createNativeStackNavigator();
const SETTLE_DELAY_MS = 400;

function advanceUntilSettled() {
  return act(() => advanceTime(SETTLE_DELAY_MS));
}

/** Renders `scene` as the only screen of a stack, and waits for its queries. */
export async function renderScene(
  phone: TestPhone,
  scene: ComponentType,
  params?: object,
) {
  renderComponent(
    <Provider store={phone.store}>
      <Stack.Navigator>
        <Stack.Screen name="Scene" component={scene} initialParams={params} />
      </Stack.Navigator>
    </Provider>,
  );
  await advanceUntilSettled();
}

/** Answers `route` with `body` from now on, and refetches as a `data:changed` event would. */
export async function serveResponse(
  phone: TestPhone,
  route: string,
  body: object,
) {
  phone.server.handlers[route] = () => [200, body];
  act(() => {
    phone.dispatch(invalidateAllTags());
  });
  await advanceUntilSettled();
}

/** Presses the button `name` of the open sheet, or else of the screen. */
export async function pressButton(name: string | RegExp) {
  const container = screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_root;
  fireEvent.press(within(container).getByRole('button', {name}));
  await advanceUntilSettled();
}
