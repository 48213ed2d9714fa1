import {act, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';

import {ToastHost} from '@/components/ToastHost';
import {
  dismissToast,
  showErrorToast,
  showSuccessToast,
} from '@/services/toasts';
import {sizes} from '@/theme';

import {renderComponent} from './renderComponent';

function renderToastStyle(showToast, fontScale = 1) {
  Dimensions.set({window: {width: 390, height: 844, scale: 2, fontScale}});
  renderComponent(<ToastHost />);
  act(() => showToast('Season started'));
  return StyleSheet.flatten(screen.getByRole('alert').props.style);
}

afterEach(() => act(dismissToast));

test('an error toast appears below the header', () => {
  expect(renderToastStyle(showErrorToast).marginTop).toBeGreaterThan(
    sizes.header,
  );
});

test("a success toast leaves the header's buttons uncovered", () => {
  expect(renderToastStyle(showSuccessToast).marginHorizontal).toBeGreaterThan(
    sizes.touchTarget,
  );
});

test('a success toast in large text appears below the header', () => {
  expect(renderToastStyle(showSuccessToast, 2).marginTop).toBeGreaterThan(
    sizes.header,
  );
});
