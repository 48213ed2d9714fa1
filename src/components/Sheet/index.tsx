import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, type ReactNode} from 'react';
import {Keyboard, Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {translateMessage} from '@/i18n';
import {resumeLatestToast} from '@/services/toasts';
import {spacing} from '@/theme';

import {FittedText} from '../FittedText';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {ToastHost} from '../ToastHost';
import {
  Background,
  DismissingBackdrop,
  Handle,
  InertBackdrop,
} from './sheetParts';
import {useStyles} from './styles';
import {useIsCovered} from './useIsCovered';
import {useIsPresentable} from './useIsPresentable';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** False keeps a stray swipe, backdrop tap or back press from closing the sheet. */
  isDismissible?: boolean;
  children?: ReactNode;
}

const ANIMATION = {duration: 220};

function OpenSheet({
  title,
  message,
  onClose,
  isDismissible = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal would stay above a screen that a notification or a link opens.
  const isCovered = useIsCovered();
  const isPresentable = useIsPresentable();

  // A modal covers the root toast host, so it has its own and hands back on closing.
  useEffect(() => resumeLatestToast, []);

  return (
    <Modal
      visible={isPresentable && !isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={isDismissible ? onClose : Keyboard.dismiss}>
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backdropComponent={isDismissible ? DismissingBackdrop : InertBackdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          enablePanDownToClose={isDismissible}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.xl}
          onClose={onClose}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                {paddingBottom: insets.bottom + spacing.lg},
              ]}>
              <View style={styles.header}>
                <FittedText role="heading" variant="title" style={styles.title}>
                  {title}
                </FittedText>
                <IconButton
                  icon="close"
                  tone="mutedText"
                  label={translateMessage('common.close')}
                  onPress={onClose}
                />
              </View>
              {message !== undefined && <Text tone="mutedText">{message}</Text>}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A modal bottom sheet. Its children are mounted only while it is visible. */
export function Sheet(props: SheetProps) {
  return props.isVisible ? <OpenSheet {...props} /> : null;
}
