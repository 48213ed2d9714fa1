import {fireEvent, screen} from '@testing-library/react-native';

import {ErrorBoundary} from '@/components/ErrorBoundary';
import {OfflineBanner} from '@/components/OfflineBanner';
import {PagedList} from '@/components/PagedList';
import {QueryBoundary} from '@/components/QueryBoundary';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';

import {renderComponent} from './renderComponent';

const idleQuery = {
  isError: false,
  isFetching: false,
  fulfilledTimeStamp: new Date().setHours(18, 12),
  refetch: jest.fn(),
};

function createFailure(status: number) {
  return {isError: true, error: {status, message: 'Refused'}};
}

describe('QueryBoundary', () => {
  function renderBoundary(query, status = {}) {
    renderComponent(
      <QueryBoundary<string>
        query={{...idleQuery, ...query}}
        skeleton={<Text>Skeleton</Text>}>
        {data => <Text>{data}</Text>}
      </QueryBoundary>,
      {status},
    );
  }

  test('shows the skeleton until there is data', () => {
    renderBoundary({isFetching: true});

    expect(screen.getByText('Skeleton')).toBeOnTheScreen();
  });

  test('refetches when Retry is pressed', () => {
    renderBoundary(createFailure(500));

    fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

    expect(idleQuery.refetch).toHaveBeenCalledTimes(1);
  });

  test('labels cached data with its sync time while offline', () => {
    renderBoundary({currentData: 'Cached'}, {isOffline: true});

    expect(screen.getByText('Offline · last synced 18:12')).toBeOnTheScreen();
  });

  test('keeps cached data after a failed refetch', () => {
    renderBoundary({currentData: 'Cached', ...createFailure(500)});

    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });

  test.each([403, 404])('hides cached data after status %i', status => {
    renderBoundary({currentData: 'Cached', ...createFailure(status)});

    expect(screen.queryByText('Cached')).toBeNull();
  });

  test('offers the Home tab when the resource is unavailable', () => {
    renderBoundary(createFailure(404));

    expect(screen.getByRole('button', {name: 'Go to Home'})).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  function renderList(items: string[] | undefined, query = {}) {
    renderComponent(
      <PagedList
        query={{...idleQuery, ...query}}
        items={items}
        getKey={item => item}
        renderItem={item => <Text>{item}</Text>}
        empty={<Text>Empty</Text>}
      />,
    );
  }

  test('shows the empty state for a loaded list without items', () => {
    renderList([]);

    expect(screen.getByText('Empty')).toBeOnTheScreen();
  });

  test('shows an error, not the empty state, when loading failed', () => {
    renderList(undefined, createFailure(500));

    expect(screen.getByText('Refused')).toBeOnTheScreen();
    expect(screen.queryByText('Empty')).toBeNull();
  });
});

test('Screen tells a suspended player the reason', () => {
  renderComponent(<Screen title="Stats">{null}</Screen>, {
    status: {isReadOnly: true, suspensionReason: 'False results'},
  });

  expect(screen.getByText('Reason: False results')).toBeOnTheScreen();
});

test('OfflineBanner warns while the app is offline', () => {
  renderComponent(<OfflineBanner />, {status: {isOffline: true}});

  expect(screen.getByText(/sending it needs a signal/)).toBeOnTheScreen();
});

test('ErrorBoundary reports a render error and offers Retry', () => {
  const error = new Error('Render failed');
  const onError = jest.fn();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  function FailingComponent(): never {
    throw error;
  }

  renderComponent(
    <ErrorBoundary onError={onError}>
      <FailingComponent />
    </ErrorBoundary>,
  );

  consoleError.mockRestore();
  expect(onError).toHaveBeenCalledWith(error);
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
