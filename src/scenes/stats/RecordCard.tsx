import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Divider} from '@/components/Divider';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import type {Stats} from '@/data/api';
import {formatPercent, translateMessage} from '@/i18n';
import {FIXED_WIDTH_FONT_SCALE} from '@/theme';

import {useStyles} from './styles';

const FORM_LENGTH = 10;

function FormStrip({form}: {form: boolean[]}) {
  const styles = useStyles();
  const results = form.map(isWin =>
    translateMessage(isWin ? 'stats.win' : 'stats.loss'),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${translateMessage('stats.form')}: ${results.join(', ')}`}
      style={styles.form}>
      {Array.from({length: FORM_LENGTH - form.length}, (_item, index) => (
        <View key={index} style={[styles.formCell, styles.unplayedCell]} />
      ))}
      {form.map((isWin, index) => (
        <View
          key={index}
          style={[styles.formCell, isWin ? styles.winFill : styles.lossCell]}>
          <Text
            variant="smallStrong"
            tone="negative"
            maxFontSizeMultiplier={1.3}
            style={isWin && styles.winLetter}>
            {translateMessage(isWin ? 'stats.winLetter' : 'stats.lossLetter')}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function RecordCard({stats}: {stats: Stats}) {
  const styles = useStyles();
  const {wins, losses} = stats;
  const percent = formatPercent(stats.winRate ?? 0);
  return (
    <Card>
      <Row isWrapping gap="sm" justify="space-between">
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
          tone="positive">
          {translateMessage('stats.wins', {count: wins})}
        </Text>
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
          accessibilityLabel={translateMessage('stats.winRate', {percent})}>
          {percent}
        </Text>
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
          tone="negative">
          {translateMessage('stats.losses', {count: losses})}
        </Text>
      </Row>
      <Row gap="xs">
        {wins > 0 && (
          <View style={[styles.share, styles.winFill, {flex: wins}]} />
        )}
        {losses > 0 && (
          <View style={[styles.share, styles.lossFill, {flex: losses}]} />
        )}
      </Row>
      <Divider />
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="smallStrong">{translateMessage('stats.form')}</Text>
        <Text variant="small" tone="mutedText">
          {translateMessage('stats.formHint')}
        </Text>
      </Row>
      <FormStrip form={stats.form} />
    </Card>
  );
}
