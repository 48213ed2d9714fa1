import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import type {Club} from '@/data/api';
import {translateMessage} from '@/i18n';

import {formatDistance} from './formatDistance';
import {useStyles} from './styles';

interface ClubRowProps {
  club: Club;
  isCityShown: boolean;
  onPress: () => void;
}

export function ClubRow({club, isCityShown, onPress}: ClubRowProps) {
  const styles = useStyles();
  const details = [
    club.tables && translateMessage('clubs.tables', {count: club.tables}),
    club.address,
    (isCityShown || !club.address) && club.city.name,
  ];
  const subtitle = club.approved ? (
    details.filter(Boolean).join(' · ')
  ) : (
    <Text variant="smallStrong" tone="gold">
      {translateMessage('clubs.awaitingApproval')}
    </Text>
  );
  return (
    <ListRow
      title={club.name}
      subtitle={subtitle}
      leading={
        <View style={styles.badge}>
          <Icon
            name={club.approved ? 'billiards-rack' : 'clock-outline'}
            tone={club.approved ? 'link' : 'gold'}
          />
        </View>
      }
      trailing={
        club.distanceKm === null ? undefined : (
          <Text variant="smallStrong">{formatDistance(club.distanceKm)}</Text>
        )
      }
      onPress={onPress}
    />
  );
}
