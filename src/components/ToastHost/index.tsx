import {Pressable} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {dismissToast, type ToastType} from '@/services/toasts';
import {spacing, type Tone} from '@/theme';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {useStyles} from './styles';

interface ToastCardProps {
  type: ToastType;
  text1?: string;
  isVisible: boolean;
}

const APPEARANCES: Record<ToastType, {name: IconName; tone: Tone}> = {
  success: {name: 'check-circle', tone: 'positive'},
  error: {name: 'alert-circle', tone: 'negative'},
  info: {name: 'information', tone: 'gold'},
};

/**
 * A success covers only the header's title, because the next action often follows at once. Longer
 * messages go below the header. Either way Back stays reachable, and a tap dismisses the toast.
 */
function ToastCard({type, text1, isVisible}: ToastCardProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (!text1) {
    return null;
  }
  return (
    <Pressable
      role="alert"
      tabIndex={-1}
      onPress={dismissToast}
      aria-hidden={!isVisible}
      style={[
        styles.toast,
        type === 'success' && !isLargeText
          ? styles.overTitle
          : styles.belowHeader,
      ]}>
      <Icon {...APPEARANCES[type]} />
      <Text style={styles.message}>{text1}</Text>
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: props => <ToastCard {...props} type="success" />,
  error: props => <ToastCard {...props} type="error" />,
  info: props => <ToastCard {...props} type="info" />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}
