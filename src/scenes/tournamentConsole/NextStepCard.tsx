import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {useShareEvent} from '@/data/useShareEvent';
import {translateMessage} from '@/i18n';
import {useIsLargeText} from '@/utils/useIsLargeText';
import {useIsNarrow} from '@/utils/useIsNarrow';

import {describeStep} from './describeStep';
import {selectNextStep} from './nextStep';
import {useStyles} from './styles';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

/** The card does not scroll, so larger text would leave no room for the tab. */
const MAXIMUM_FONT_SCALE = 1.4;

export function NextStepCard({viewModel}: ConsoleProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const {tournament, scheduleQuery} = viewModel;
  const shareTournament = useShareEvent('tournaments');
  const step = selectNextStep(tournament, scheduleQuery.currentData);
  const {icon, titleValues, detail, action} = describeStep(
    step,
    viewModel,
    () => shareTournament(tournament),
  );
  return (
    <View
      role="region"
      aria-label={translateMessage('tournamentConsole.steps.label')}>
      <Card isGlowing style={styles.stepCard}>
        {!isNarrow && <Icon name={icon} size={26} tone="gold" />}
        <Column isFlexible aria-live="polite" style={styles.stepTexts}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
            {translateMessage(
              `tournamentConsole.steps.${step.name}.title`,
              titleValues,
            )}
          </Text>
          <Text
            variant="small"
            tone="mutedText"
            numberOfLines={2}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
            {detail}
          </Text>
        </Column>
        <View style={styles.stepAction}>
          <Button
            requiresWriteAccess
            size={isLargeText ? 'small' : 'regular'}
            label={translateMessage(
              `tournamentConsole.steps.${step.name}.action`,
            )}
            {...action}
          />
        </View>
      </Card>
    </View>
  );
}
