import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Row} from '@/components/Row';
import {translateMessage} from '@/i18n';

import {useStyles} from './styles';
import type {HomeViewModel} from './useHomeViewModel';

export function MainActions({
  hasScoreboard,
  openRecordMatch,
  openLiveScore,
}: HomeViewModel) {
  const styles = useStyles();
  return (
    <Row isWrapping>
      <View style={styles.recordAction}>
        <Button
          requiresWriteAccess
          variant="gradient"
          icon="plus"
          label={translateMessage('home.recordMatch')}
          onPress={openRecordMatch}
        />
      </View>
      <View style={styles.liveAction}>
        <Button
          requiresWriteAccess
          variant="outline"
          size="large"
          icon="scoreboard-outline"
          label={translateMessage(
            hasScoreboard ? 'home.resumeLive' : 'home.scoreLive',
          )}
          onPress={openLiveScore}
        />
      </View>
    </Row>
  );
}
