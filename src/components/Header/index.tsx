import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {translateMessage} from '@/i18n';
import {FIXED_WIDTH_FONT_SCALE} from '@/theme';
import {useIsLargeText} from '@/utils/useIsLargeText';
import {useIsNarrow} from '@/utils/useIsNarrow';

import {FittedText} from '../FittedText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
}

/** A longer title does not fit one line of a regular phone at the heading size. */
const MAXIMUM_HEADING_LENGTH = 21;

export function Header({title, actions, onBack}: HeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const isCompact =
    (isNarrow && !isLargeText) || title.length > MAXIMUM_HEADING_LENGTH;
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={translateMessage('common.back')}
        onPress={() => (onBack ? onBack() : navigation.goBack())}
        style={styles.backButton}>
        <View style={styles.backFrame} />
        <Icon name="chevron-left" size={24} />
      </Touchable>
      <FittedText
        role="heading"
        variant={isCompact ? 'bodyStrong' : 'heading'}
        align="center"
        maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
        style={styles.title}>
        {title}
      </FittedText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}
