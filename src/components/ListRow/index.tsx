import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '@/theme';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {FittedText} from '../FittedText';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable, type AvailabilityProps} from '../Touchable';
import {useStyles} from './styles';

export interface ListRowProps extends AvailabilityProps {
  title: string;
  /** Text, optionally with nested `Text` elements. */
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Display-only content that replaces the chevron; `null` shows neither. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's press area. */
  action?: ReactNode;
  onPress?: () => void;
  tone?: Tone;
  isHighlighted?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  action,
  onPress,
  tone,
  isHighlighted = false,
  accessibilityLabel,
  ...availability
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const contentStyle = [styles.content, isLargeText && styles.wideContent];
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone ?? 'mutedText'} />}
      <View style={[styles.body, isLargeText && styles.wrapping]}>
        <View style={[styles.texts, isLargeText && styles.wideTexts]}>
          <FittedText variant="bodyStrong" tone={tone}>
            {title}
          </FittedText>
          {Boolean(subtitle) && (
            <Text variant="small" tone="mutedText">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text
            tone="mutedText"
            align={isLargeText ? 'left' : 'right'}
            style={!isLargeText && styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" tone="mutedText" />}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        isLargeText && styles.wrapping,
        isHighlighted && styles.highlighted,
      ]}>
      {onPress ? (
        <Touchable
          {...availability}
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(action) && (
        <View style={isLargeText && styles.wideAction}>{action}</View>
      )}
    </View>
  );
}
