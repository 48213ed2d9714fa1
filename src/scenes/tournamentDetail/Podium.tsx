import {EntrantAvatar} from '@/components/EntrantAvatar';
import {
  PodiumColumns,
  PodiumPlayer,
  PodiumStep,
  type PodiumPosition,
} from '@/components/Podium';
import {formatOrdinal, translateMessage} from '@/i18n';

import type {TournamentSectionProps} from './useTournamentDetailViewModel';

const STEPS = {
  1: {height: 84, avatarSize: 68},
  2: {height: 60, avatarSize: 54},
  3: {height: 44, avatarSize: 54},
};

const SHARED_STEP_AVATAR_SIZE = 34;

export function Podium({tournament, viewModel}: TournamentSectionProps) {
  function renderColumn(finalPlace: PodiumPosition) {
    const {height, avatarSize} = STEPS[finalPlace];
    const entries = tournament.podium.filter(
      entry => entry.finalPlace === finalPlace,
    );
    const size = entries.length > 1 ? SHARED_STEP_AVATAR_SIZE : avatarSize;
    return (
      <>
        {entries.map(entry => (
          <PodiumPlayer
            key={entry.id}
            position={finalPlace}
            name={entry.displayName}
            avatar={<EntrantAvatar entrant={entry} size={size} />}
            accessibilityLabel={translateMessage(
              'tournamentDetail.results.podiumLabel',
              {
                place: formatOrdinal(finalPlace),
                name: entry.displayName,
              },
            )}
            onPress={viewModel.getProfileOpener(entry)}
          />
        ))}
        <PodiumStep position={finalPlace} height={height} />
      </>
    );
  }

  return <PodiumColumns renderColumn={renderColumn} />;
}
