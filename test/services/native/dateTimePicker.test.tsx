import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {androidDateTimePicker} from '@/services/native/androidDateTimePicker';
import {
  DateTimePickerHost,
  iosDateTimePicker,
} from '@/services/native/iosDateTimePicker';

// Jest resolves platform files as iOS, where the Android API does nothing.
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () =>
    jest.requireActual(
      '@react-native-community/datetimepicker/src/DateTimePickerAndroid.android',
    ),
);

const REQUEST = {
  mode: 'datetime',
  title: 'Match time',
  value: new Date('2027-03-01T18:00Z'),
};
const SELECTED_DATE = new Date('2027-03-05T19:30Z');

describe('Android', () => {
  test('the confirmed date is returned', async () => {
    mockAndroidDialogDateChange(SELECTED_DATE);

    expect(await androidDateTimePicker.pickDateTime(REQUEST)).toEqual(
      SELECTED_DATE,
    );
  });

  test('a dismissal returns null', async () => {
    mockAndroidDialogDismissal();

    expect(await androidDateTimePicker.pickDateTime(REQUEST)).toBeNull();
  });

  test('a time after the maximum is clamped', async () => {
    const maximumDate = new Date('2027-03-05T19:00Z');
    mockAndroidDialogDateChange(SELECTED_DATE);

    expect(
      await androidDateTimePicker.pickDateTime({...REQUEST, maximumDate}),
    ).toEqual(maximumDate);
  });
});

describe('iOS', () => {
  function selectDateAndPress(buttonName) {
    let result;
    render(<DateTimePickerHost />);
    act(() => {
      result = iosDateTimePicker.pickDateTime(REQUEST);
    });
    fireEvent(
      screen.UNSAFE_getByType(NativeDateTimePicker),
      'valueChange',
      {},
      SELECTED_DATE,
    );
    fireEvent.press(screen.getByRole('button', {name: buttonName}));
    return result;
  }

  test('Done returns the selected date', async () => {
    expect(await selectDateAndPress('Done')).toEqual(SELECTED_DATE);
  });

  test('Cancel returns null', async () => {
    expect(await selectDateAndPress('Cancel')).toBeNull();
  });

  test('the picker closes after Done', () => {
    selectDateAndPress('Done');

    expect(screen.queryByText(REQUEST.title)).toBeNull();
  });
});
