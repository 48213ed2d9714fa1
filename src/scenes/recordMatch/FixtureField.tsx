import {useState} from 'react';

import {ListRow} from '@/components/ListRow';
import {OptionSheet} from '@/components/OptionSheet';
import {type Fixture, getLinkId, type MatchLink} from '@/data/matches/fixtures';
import {translateMessage} from '@/i18n';

interface FixtureFieldProps {
  link: MatchLink;
  /** Undefined for a friendly, and for a link that the offline data does not contain. */
  fixture: Fixture | undefined;
  options: Fixture[];
  onChange: (fixture: Fixture | undefined) => void;
}

function getLinkKind(link: MatchLink): Fixture['kind'] | 'friendly' {
  if (link.tournamentMatchId) {
    return 'tournament';
  }
  if (link.scheduledMatchId) {
    return 'scheduled';
  }
  return link.leagueSeasonId ? 'league' : 'friendly';
}

export function FixtureField({
  link,
  fixture,
  options,
  onChange,
}: FixtureFieldProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = translateMessage('recordMatch.fixture.label');
  return (
    <>
      <ListRow
        icon="trophy-outline"
        title={
          fixture?.title ??
          translateMessage(`matches.kinds.${getLinkKind(link)}`)
        }
        subtitle={fixture?.description ?? label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        message={
          options.length === 0
            ? translateMessage('recordMatch.fixture.hint')
            : undefined
        }
        options={[
          {
            value: null,
            label: translateMessage('matches.kinds.friendly'),
            description: translateMessage('recordMatch.fixture.friendly'),
          },
          ...options.map(option => ({
            value: getLinkId(option.link),
            label: option.title,
            description: [
              option.opponent.displayName,
              translateMessage(`gameTypes.${option.gameType}`),
              option.description,
            ].join(' · '),
          })),
        ]}
        value={getLinkId(link)}
        onChange={linkId =>
          onChange(options.find(option => getLinkId(option.link) === linkId))
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
