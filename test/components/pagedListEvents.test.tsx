import {FlashList} from '@shopify/flash-list';
import {act, screen} from '@testing-library/react-native';

import {PagedList} from '@/components/PagedList';
import {Text} from '@/components/Text';

import {renderComponent} from './renderComponent';

const query = {isError: false, isFetching: false, refetch: jest.fn()};

function buildList(names: string[], queryValues = {}) {
  return (
    <PagedList
      query={{...query, ...queryValues}}
      items={names}
      getKey={name => name}
      renderItem={name => <Text>{name}</Text>}
      empty={null}
    />
  );
}

beforeEach(() => jest.useFakeTimers());

function getCellLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
}

test('a layout event of a removed row does not throw', () => {
  renderComponent(buildList(['Ann', 'Ben']));
  const handleLayout = getCellLayoutHandler('Ben');

  screen.rerender(buildList(['Ann']));

  expect(() =>
    handleLayout({nativeEvent: {layout: {width: 390, height: 60}}}),
  ).not.toThrow();
});

test('an end reached during a refetch loads the next page afterwards', () => {
  const unchangedNames = ['Ann'];
  const paging = {hasNextPage: true, fetchNextPage: jest.fn()};
  renderComponent(buildList(unchangedNames, {...paging, isFetching: true}));
  act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached());

  screen.rerender(buildList(unchangedNames, paging));

  expect(paging.fetchNextPage).toHaveBeenCalledTimes(1);
});
