import {screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import {ToastHost} from '@/components/ToastHost';
import {sizes, spacing} from '@/theme';

import {renderComponent} from './renderComponent';

test('a toast appears below the header', () => {
  const headerBottom = spacing.sm + sizes.header;

  renderComponent(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.topOffset).toBeGreaterThan(
    headerBottom,
  );
});
