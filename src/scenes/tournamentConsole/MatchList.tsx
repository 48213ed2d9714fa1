import type {ReactNode} from 'react';

import {ListGroup} from '@/components/ListGroup';
import {TournamentMatchRow} from '@/components/TournamentMatchRow';
import type {TournamentMatch} from '@/data/api';

import type {ConsoleProps} from './useTournamentConsoleViewModel';

interface MatchListProps extends ConsoleProps {
  matches: TournamentMatch[];
  onPress?: (match: TournamentMatch) => void;
  renderAction?: (match: TournamentMatch) => ReactNode;
}

export function MatchList({
  viewModel,
  matches,
  onPress,
  renderAction,
}: MatchListProps) {
  return (
    <ListGroup>
      {matches.map(match => (
        <TournamentMatchRow
          key={match.id}
          match={match}
          // An action leaves no room for the round's name.
          roundName={
            renderAction ? undefined : viewModel.formatMatchRound(match)
          }
          action={renderAction?.(match)}
          onPress={onPress}
        />
      ))}
    </ListGroup>
  );
}
