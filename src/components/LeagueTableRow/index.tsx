import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {TableRow} from '@/data/api';
import {formatOrdinal, translateMessage} from '@/i18n';
import {useTheme} from '@/theme';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {Avatar} from '../Avatar';
import {Column} from '../Column';
import {FittedText} from '../FittedText';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {CHANGE_APPEARANCES} from './movements';
import {useStyles} from './styles';

interface LeagueTableRowProps {
  row: TableRow;
  /** False hides promotion and relegation, which mean nothing before a season starts. */
  isZoneShown: boolean;
  isOwn?: boolean;
  /** A control of its own, outside the row's press area. */
  action?: ReactNode;
  onPress: () => void;
}

export function LeagueTableRow({
  row,
  isZoneShown,
  isOwn = false,
  action,
  onPress,
}: LeagueTableRowProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {player, points, rating} = row;
  const change = isZoneShown && row.movement !== 'stayed' ? row.movement : null;
  const zone = change && CHANGE_APPEARANCES[change];
  const record = {won: row.wonCount, played: row.playedCount};
  const labelParts = [
    translateMessage('leagues.table.rowLabel', {
      ...record,
      position: formatOrdinal(row.position),
      name: player.displayName,
      points,
      rating,
    }),
    change && translateMessage(`leagues.zone.${change}`),
    isOwn && translateMessage('common.you'),
  ];
  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {zone && (
        <View
          style={[styles.zoneMarker, {backgroundColor: colors[zone.tone]}]}
        />
      )}
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        disabled={player.isDeleted}
        onPress={() => onPress()}
        style={styles.content}>
        <View style={styles.position}>
          <Text variant="bodyStrong">{row.position}</Text>
          {zone && <Icon name={zone.icon} tone={zone.tone} size={13} />}
        </View>
        {!isLargeText && <Avatar player={player} size={34} />}
        <Column isFlexible>
          <FittedText variant="bodyStrong">{player.displayName}</FittedText>
          <Text variant="small" tone="mutedText">
            {rating}
            {row.playedCount > 0 &&
              `${isLargeText ? '\n' : ' · '}${translateMessage('leagues.table.record', record)}`}
          </Text>
        </Column>
        <View style={styles.points}>
          <Text variant="heading">{points}</Text>
          <Text variant="caption" tone="mutedText">
            {translateMessage('leagues.table.points', {count: points})}
          </Text>
        </View>
      </Touchable>
      {action}
    </View>
  );
}
