import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {BracketView} from '@/components/BracketView';
import {applyBracketUpdate} from '@/data/tournaments/bracketUpdates';
import * as bracketMessages from '@/i18n/brackets';

import {renderComponent} from '../components/renderComponent';
import {createBracket, createUpdate, TOURNAMENT_ID} from './bracketFactories';

const onPressMatch = jest.fn();

Dimensions.set({window: {width: 390, height: 700, scale: 2, fontScale: 1}});

function createView(bracket, ownEntryId?: string) {
  return (
    <GestureHandlerRootView>
      <BracketView
        bracket={bracket}
        ownEntryId={ownEntryId}
        onPressMatch={onPressMatch}
      />
    </GestureHandlerRootView>
  );
}

function listHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

test('128 entrants mount fewer than 25 cards', () => {
  renderComponent(createView(createBracket(128, 'double_elim')));

  expect(screen.getAllByLabelText(/^Match \d+:/).length).toBeLessThan(25);
});

test('scrolling replaces the mounted cards', () => {
  renderComponent(createView(createBracket(128)));

  fireEvent.scroll(screen.getByTestId('bracket'), {
    nativeEvent: {contentOffset: {y: 5800}},
  });

  expect(screen.queryByText('Player 1')).toBeNull();
  expect(screen.getByText('Player 128')).toBeOnTheScreen();
});

test('an update re-renders only the changed cards', () => {
  const bracket = createBracket(128);
  const [firstMatch] = bracket.matches;
  const nextMatch = bracket.matches.find(({round}) => round === 2);
  const update = createUpdate(2, {
    matches: [
      {...firstMatch, status: 'finished', winnerEntryId: 'entry-1'},
      {...nextMatch, sideA: firstMatch.sideA},
    ],
  });
  renderComponent(createView(bracket));
  // A card builds its accessibility label once per render.
  const describeMatch = jest.spyOn(bracketMessages, 'describeMatch');

  screen.rerender(
    createView(
      applyBracketUpdate(bracket, update, {tournamentId: TOURNAMENT_ID}),
    ),
  );

  expect(describeMatch.mock.calls.map(([match]) => match.id)).toEqual([
    firstMatch.id,
    nextMatch.id,
  ]);
});

test('"Next round" moves by one column', () => {
  renderComponent(createView(createBracket(16)));

  fireEvent.press(screen.getByLabelText('Next round'));

  expect(listHeadings()).toEqual(['Quarter-finals', 'Semi-finals']);
});

test('"Find me" returns to the section of the own match', () => {
  renderComponent(createView(createBracket(8, 'double_elim'), 'entry-3'));
  fireEvent.press(screen.getByRole('radio', {name: 'Losers'}));

  fireEvent.press(screen.getByLabelText('Find me'));

  expect(screen.getByText('Player 3')).toBeOnTheScreen();
});

test('a viewer outside the bracket has no "Find me"', () => {
  renderComponent(createView(createBracket(8)));

  expect(screen.queryByLabelText('Find me')).toBeNull();
});

test('a finished bracket opens at its final', () => {
  const bracket = createBracket(16);
  const matches = bracket.matches.map(match => ({
    ...match,
    status: 'finished',
  }));

  renderComponent(createView({...bracket, matches}));

  expect(listHeadings()).toEqual(['Semi-finals', 'Final']);
});
