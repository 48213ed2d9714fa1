import {View} from 'react-native';

import type {AvatarPlayer} from '@/components/Avatar';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {IconButton} from '@/components/IconButton';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import {
  clockToggled,
  extensionTaken,
  shotStarted,
} from '@/data/liveScore/liveScoreSlice';
import {type Scoreboard, type Side, SIDES} from '@/data/liveScore/scoreboard';
import {EXTENSION_SECONDS} from '@/data/liveScore/shotClock';
import {useAppDispatch} from '@/data/store/hooks';
import {translateMessage} from '@/i18n';
import {type Tone, useTheme} from '@/theme';
import {getFirstName} from '@/utils/names';

import {useStyles} from './styles';
import {useRemainingSeconds} from './useRemainingSeconds';

interface ShotClockCardProps {
  scoreboard: Scoreboard;
  players: Record<Side, AvatarPlayer>;
}

const SEGMENT_COUNT = 15;
const WARNING_SECONDS = 10;
const CRITICAL_SECONDS = 5;

function getClockTone(remainingSeconds: number): Tone {
  if (remainingSeconds <= CRITICAL_SECONDS) {
    return 'negative';
  }
  return remainingSeconds <= WARNING_SECONDS ? 'gold' : 'positive';
}

export function ShotClockCard({
  scoreboard: {clock, rules, extendedSides},
  players,
}: ShotClockCardProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const remainingSeconds = useRemainingSeconds(clock, rules.shotSeconds);
  const tone = getClockTone(remainingSeconds);
  const litCount = (remainingSeconds / rules.shotSeconds) * SEGMENT_COUNT;
  const isRunning = clock.status === 'running';
  return (
    <Card style={styles.clock}>
      <Row>
        {remainingSeconds === 0 ? (
          <Text
            role="alert"
            variant="display"
            tone="negative"
            align="center"
            style={styles.expiry}>
            {translateMessage('liveScore.clock.expired')}
          </Text>
        ) : (
          <>
            <View style={styles.segments}>
              {Array.from({length: SEGMENT_COUNT}, (_, index) => (
                <View
                  key={index}
                  style={[
                    styles.segment,
                    index < litCount && {backgroundColor: colors[tone]},
                  ]}
                />
              ))}
            </View>
            <Text
              role="timer"
              variant="display"
              tone={tone}
              align="right"
              style={styles.seconds}>
              {remainingSeconds}
            </Text>
          </>
        )}
      </Row>
      <Row gap="sm">
        <Button
          isFlexible
          icon="timer-outline"
          label={translateMessage(
            clock.status === 'ready'
              ? 'liveScore.clock.start'
              : 'liveScore.clock.newShot',
          )}
          onPress={() => dispatch(shotStarted({now: Date.now()}))}
        />
        <IconButton
          icon={clock.status === 'paused' ? 'play' : 'pause'}
          label={translateMessage(
            clock.status === 'paused'
              ? 'liveScore.clock.resume'
              : 'liveScore.clock.pause',
          )}
          isDisabled={
            clock.status === 'ready' || (isRunning && remainingSeconds === 0)
          }
          onPress={() => dispatch(clockToggled({now: Date.now()}))}
        />
      </Row>
      <Row gap="sm" align="stretch">
        {SIDES.map(side => (
          <Button
            key={side}
            isFlexible
            size="small"
            variant="outline"
            label={translateMessage('liveScore.clock.extend', {
              count: EXTENSION_SECONDS,
              name: getFirstName(players[side].displayName),
            })}
            isDisabled={
              extendedSides.includes(side) ||
              clock.status === 'ready' ||
              remainingSeconds === 0
            }
            onPress={() => dispatch(extensionTaken({side, now: Date.now()}))}
          />
        ))}
      </Row>
    </Card>
  );
}
