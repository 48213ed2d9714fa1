import {Banner} from '@/components/Banner';
import {ClubField} from '@/components/ClubField';
import {DateTimeField} from '@/components/DateTimeField';
import {ListGroup} from '@/components/ListGroup';
import {SectionHeader} from '@/components/SectionHeader';
import {useClubPicker} from '@/data/clubs/useClubPicker';
import {getLinkId} from '@/data/matches/fixtures';
import {translateMessage} from '@/i18n';

import {FixtureField} from './FixtureField';
import type {RecordMatchViewModel} from './useRecordMatchViewModel';

export function DetailsSection({viewModel}: {viewModel: RecordMatchViewModel}) {
  const {draft, changeDraft, availableFixtures, changeFixture} = viewModel;
  const clubPicker = useClubPicker();
  const suggestion =
    draft.opponent && getLinkId(draft.link) === null
      ? availableFixtures.find(
          ({isDue, gameType}) => isDue && gameType === draft.gameType,
        )
      : undefined;
  return (
    <>
      {suggestion && (
        <Banner
          tone="warning"
          icon="trophy-outline"
          message={translateMessage(
            `recordMatch.fixture.suggestions.${suggestion.kind}`,
            {title: suggestion.title},
          )}
          action={{
            label: translateMessage('recordMatch.fixture.accept'),
            onPress: () => changeFixture(suggestion),
          }}
        />
      )}
      <SectionHeader title={translateMessage('recordMatch.details')} />
      <ListGroup>
        <DateTimeField
          appearance="row"
          mode="datetime"
          label={translateMessage('matches.played')}
          value={draft.playedAt}
          maximumDate={new Date()}
          onChange={playedAt => changeDraft({playedAt})}
        />
        <ClubField
          appearance="row"
          picker={clubPicker}
          value={draft.club}
          onChange={club => changeDraft({club})}
        />
        <FixtureField
          link={draft.link}
          fixture={viewModel.fixture}
          options={availableFixtures}
          onChange={changeFixture}
        />
      </ListGroup>
    </>
  );
}
