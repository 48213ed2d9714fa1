import {act, fireEvent, screen} from '@testing-library/react-native';

import {Button} from '@/components/Button';
import {CityField} from '@/components/CityField';
import {DateTimeField} from '@/components/DateTimeField';
import {IconButton} from '@/components/IconButton';
import {PlayerPanel} from '@/components/PlayerPanel';
import {ReasonSheet} from '@/components/ReasonSheet';
import {Sheet} from '@/components/Sheet';
import {Stepper} from '@/components/Stepper';

import {createFakeServices} from '../fakes/createFakeServices';
import {renderComponent} from './renderComponent';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('../../node_modules/@gorhom/bottom-sheet/mock'),
}));

const handler = jest.fn();

function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

describe('Button', () => {
  test('ignores a press while loading', () => {
    renderComponent(<Button isLoading label="Save" onPress={handler} />);

    fireEvent.press(getButton('Save'));

    expect(handler).not.toHaveBeenCalled();
  });

  test.each([
    [true, true],
    [false, false],
  ])(
    'for a suspended account, requiresWriteAccess=%s gives disabled=%s',
    (requiresWriteAccess, isDisabled) => {
      renderComponent(
        <Button
          label="Save"
          requiresWriteAccess={requiresWriteAccess}
          onPress={handler}
        />,
        {status: {isReadOnly: true}},
      );

      expect(
        screen.getByRole('button', {disabled: isDisabled}),
      ).toBeOnTheScreen();
    },
  );
});

test('IconButton includes its badge count in its label', () => {
  renderComponent(
    <IconButton icon="bell" label="Inbox" badgeCount={3} onPress={handler} />,
  );

  expect(getButton('Inbox, 3 new')).toBeOnTheScreen();
});

test('Stepper clamps a step to its maximum', () => {
  renderComponent(
    <Stepper
      label="Tables"
      value={8}
      minimum={0}
      maximum={10}
      step={5}
      onChange={handler}
    />,
  );

  fireEvent.press(getButton('Increase: Tables'));

  expect(handler).toHaveBeenCalledWith(10);
});

test('PlayerPanel cannot go below zero', () => {
  renderComponent(
    <PlayerPanel
      player={{id: '1', displayName: 'Mira'}}
      score={0}
      isLeading={false}
      onScoreChange={handler}
    />,
  );

  expect(getButton('Remove a frame from Mira')).toBeDisabled();
});

test('DateTimeField keeps its value when the picker is dismissed', async () => {
  const services = createFakeServices();
  jest.mocked(services.dateTimePicker.pickDateTime).mockResolvedValue(null);
  renderComponent(
    <DateTimeField mode="date" label="Start" value={null} onChange={handler} />,
    {services},
  );

  await act(async () => fireEvent.press(getButton(/Start/)));

  expect(handler).not.toHaveBeenCalled();
});

test('DateTimeField drops a minimum that is after its maximum', async () => {
  const services = createFakeServices();
  renderComponent(
    <DateTimeField
      mode="date"
      label="Start"
      value={null}
      minimumDate={new Date(2027, 0, 2)}
      maximumDate={new Date(2027, 0, 1)}
      onChange={handler}
    />,
    {services},
  );

  await act(async () => fireEvent.press(getButton(/Start/)));

  expect(services.dateTimePicker.pickDateTime).toHaveBeenCalledWith(
    expect.objectContaining({minimumDate: undefined}),
  );
});

describe('CityField', () => {
  const leeds = {
    id: '1',
    name: 'Leeds',
    region: null,
    country: 'GB',
    timeZone: 'Europe/London',
  };

  test('forgets the chosen city when its name is edited', () => {
    renderComponent(
      <CityField value={leeds} suggestions={[]} onChange={handler} />,
    );

    fireEvent.changeText(screen.getByLabelText('City'), 'Leek');

    expect(handler).toHaveBeenCalledWith({name: 'Leek', region: null});
  });

  test('asks for the region of a city without suggestions', () => {
    renderComponent(
      <CityField value={{name: 'Otley'}} suggestions={[]} onChange={handler} />,
    );

    expect(screen.getByLabelText('Region (optional)')).toBeOnTheScreen();
  });
});

test('a Sheet that replaces another is presented after the dismissal', async () => {
  const {rerender} = renderComponent(
    <Sheet isVisible key="menu" title="Menu" onClose={handler} />,
  );

  rerender(<Sheet isVisible key="removal" title="Remove?" onClose={handler} />);

  expect(screen.queryByText('Remove?')).toBeNull();
  expect(await screen.findByText('Remove?')).toBeOnTheScreen();
});

describe('ReasonSheet', () => {
  function submitReason(text: string) {
    renderComponent(
      <ReasonSheet
        isVisible
        title="Dispute"
        label="Reason"
        submitLabel="Send"
        onSubmit={handler}
        onClose={jest.fn()}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Reason'), text);
    fireEvent.press(getButton('Send'));
  }

  test('does not count surrounding spaces towards the minimum', () => {
    submitReason('   wrong     ');

    expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
    expect(handler).not.toHaveBeenCalled();
  });

  test('submits the trimmed reason', () => {
    submitReason(' The score was 5–4. ');

    expect(handler).toHaveBeenCalledWith('The score was 5–4.');
  });
});
