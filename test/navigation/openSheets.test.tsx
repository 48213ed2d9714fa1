import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal} from 'react-native';

import {Button} from '@/components/Button';
import {ReasonSheet} from '@/components/ReasonSheet';
import {renderSceneLayout} from '@/navigation/SceneLayout';

import {renderComponent} from '../components/renderComponent';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('../../node_modules/@gorhom/bottom-sheet/mock'),
}));

const Stack = createNativeStackNavigator();

let navigation;

function DisputeScene(props) {
  const [isVisible, setIsVisible] = useState(false);
  navigation = props.navigation;
  return (
    <>
      <Button label="Dispute" onPress={() => setIsVisible(true)} />
      <ReasonSheet
        isVisible={isVisible}
        title="Dispute"
        label="Reason"
        submitLabel="Send"
        onSubmit={jest.fn()}
        onClose={jest.fn()}
      />
    </>
  );
}

function EmptyScene() {
  return null;
}

beforeEach(() => {
  renderComponent(
    <Stack.Navigator screenLayout={renderSceneLayout}>
      <Stack.Screen
        name="MatchDetail"
        component={DisputeScene}
        initialParams={{matchId: 'first'}}
      />
      <Stack.Screen name="Inbox" component={EmptyScene} />
    </Stack.Navigator>,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Dispute'}));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'It was 5–4.');
});

test('a sheet does not cover a screen that a link opens', () => {
  act(() => navigation.navigate('Inbox'));

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});

test('a sheet returns with its text when that screen closes', () => {
  act(() => navigation.navigate('Inbox'));

  act(() => navigation.goBack());

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('It was 5–4.');
});

test('a link to another match closes the sheet of the first', () => {
  act(() => navigation.navigate('MatchDetail', {matchId: 'second'}));

  expect(screen.queryByLabelText('Reason')).toBeNull();
});
