import {useState} from 'react';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ListGroup} from '@/components/ListGroup';
import {MatchOption} from '@/components/ReviewedMatchRow';
import {SectionHeader} from '@/components/SectionHeader';
import {translateMessage} from '@/i18n';
import {toggleId} from '@/utils/moderation';

import type {DecisionDraft} from './useDecisionDraft';

interface MatchChoiceProps {
  draft: DecisionDraft;
  /** The player from whose side the matches are shown. */
  playerId: string;
}

/** Starts collapsed if the case names a match, which is then already selected. */
export function MatchChoice({draft, playerId}: MatchChoiceProps) {
  const {voidableMatches, matchIds, setMatchIds} = draft;
  const [isExpanded, setIsExpanded] = useState(matchIds.length === 0);
  const unselectedIds = voidableMatches
    .map(({id}) => id)
    .filter(id => !matchIds.includes(id));

  if (!isExpanded) {
    return (
      unselectedIds.length > 0 && (
        <Button
          variant="outline"
          icon="playlist-plus"
          label={translateMessage('moderation.case.voidMore')}
          onPress={() => setIsExpanded(true)}
        />
      )
    );
  }
  if (voidableMatches.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="rack"
        title={translateMessage('moderation.record.noMatches')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={translateMessage('moderation.case.matchesToVoid')}
        action={{
          label: translateMessage('moderation.record.selectAll'),
          isDisabled: unselectedIds.length === 0,
          onPress: () => setMatchIds([...matchIds, ...unselectedIds]),
        }}
      />
      <ListGroup>
        {voidableMatches.map(match => (
          <MatchOption
            key={match.id}
            match={match}
            playerId={playerId}
            isSelected={matchIds.includes(match.id)}
            onPress={() => setMatchIds(toggleId(matchIds, match.id))}
          />
        ))}
      </ListGroup>
    </>
  );
}
