import {screen} from '@testing-library/react-native';

import {FittedName} from '@/components/FittedName';
import {typography} from '@/theme';

import {renderComponent} from './renderComponent';

test.each([
  ['Mira Holt', typography.bodyStrong],
  ['Anna-Maria Winterbottom-Smythe', typography.bodyStrong],
  ['Aleksandra Konstantinopolskaya', typography.smallStrong],
])('sizes "%s" by its longest word', (name, expectedStyle) => {
  renderComponent(<FittedName name={name} />);

  expect(screen.getByText(name)).toHaveStyle(expectedStyle);
});
