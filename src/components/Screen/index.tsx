import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Header} from '../Header';
import {TabHeader} from '../Header/TabHeader';
import {useRefreshControl} from './useRefreshControl';
import {useStyles} from './styles';
import {SuspensionBanner} from './SuspensionBanner';

interface ScreenProps {
  children: ReactNode;
  title?: string;
  /** Shows a large title without a back button. */
  isTabRoot?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh; the spinner shows until its result settles. */
  onRefresh?: () => unknown;
  /** False when a child, such as `PagedList`, does the scrolling. */
  isScrollable?: boolean;
}

export function Screen({
  children,
  title = '',
  isTabRoot = false,
  actions,
  onBack,
  header,
  footer,
  onRefresh,
  isScrollable = true,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const standardHeader = isTabRoot ? (
    <TabHeader title={title} actions={actions} />
  ) : (
    <Header title={title} actions={actions} onBack={onBack} />
  );
  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={styles.header}>
          {header === undefined ? standardHeader : header}
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, styles.scrollContent]}>
            <SuspensionBanner />
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>
            <SuspensionBanner isPinned />
            {children}
          </View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
