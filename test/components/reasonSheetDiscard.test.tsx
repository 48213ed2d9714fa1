import {act, fireEvent, screen} from '@testing-library/react-native';

import {ReasonSheet} from '@/components/ReasonSheet';
import {MODAL_DISMISS_DELAY_MS} from '@/components/Sheet/useIsPresentable';

import {renderComponent} from './renderComponent';

const REASON = 'The score was 5–4.';
const onClose = jest.fn();

beforeAll(() => jest.useFakeTimers());

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
  act(() => jest.advanceTimersByTime(MODAL_DISMISS_DELAY_MS));
}

function closeWithText(text: string) {
  renderComponent(
    <ReasonSheet
      isVisible
      title="Dispute"
      label="Reason"
      submitLabel="Send"
      onSubmit={jest.fn()}
      onClose={onClose}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Reason'), text);
  pressButton('Close');
}

test('an empty sheet closes without a question', () => {
  closeWithText('');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('"Keep editing" returns to the typed reason', () => {
  closeWithText(REASON);

  pressButton('Keep editing');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(REASON);
});

test('"Discard" closes the sheet', () => {
  closeWithText(REASON);

  pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});
