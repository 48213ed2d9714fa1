import {View} from 'react-native';

import {EntrantAvatar} from '@/components/EntrantAvatar';
import {Icon} from '@/components/Icon';
import {getMedalColor} from '@/components/PlaceBadge';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {TournamentEntry} from '@/data/api';
import {formatOrdinal, translateMessage} from '@/i18n';

import {useStyles} from './styles';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

/** From left to right. */
const STEPS = [
  {finalPlace: 2, height: 60, avatarSize: 54},
  {finalPlace: 1, height: 84, avatarSize: 68},
  {finalPlace: 3, height: 44, avatarSize: 54},
];

const SHARED_STEP_AVATAR_SIZE = 34;

export function Podium({tournament, viewModel}: TournamentSectionProps) {
  const styles = useStyles();

  function renderEntry(
    entry: TournamentEntry,
    finalPlace: number,
    size: number,
  ) {
    const openProfile = viewModel.getProfileOpener(entry);
    return (
      <Touchable
        key={entry.id}
        aria-label={translateMessage('tournamentDetail.results.podiumLabel', {
          place: formatOrdinal(finalPlace),
          name: entry.displayName,
        })}
        disabled={!openProfile}
        onPress={() => openProfile?.()}
        style={styles.podiumEntry}>
        {finalPlace === 1 && <Icon name="crown" size={24} tone="gold" />}
        <View
          style={[styles.avatarRing, {borderColor: getMedalColor(finalPlace)}]}>
          <EntrantAvatar entrant={entry} size={size} />
        </View>
        <Text
          variant="smallStrong"
          align="center"
          numberOfLines={2}
          style={styles.podiumName}>
          {entry.displayName}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.podium}>
      {STEPS.map(({finalPlace, height, avatarSize}) => {
        const entries = tournament.podium.filter(
          entry => entry.finalPlace === finalPlace,
        );
        const size = entries.length > 1 ? SHARED_STEP_AVATAR_SIZE : avatarSize;
        return (
          <View key={finalPlace} style={styles.podiumColumn}>
            {entries.map(entry => renderEntry(entry, finalPlace, size))}
            <View aria-hidden style={[styles.step, {minHeight: height}]}>
              <View
                style={[
                  styles.stepEdge,
                  {backgroundColor: getMedalColor(finalPlace)},
                ]}
              />
              <Text variant={finalPlace === 1 ? 'display' : 'number'}>
                {finalPlace}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
