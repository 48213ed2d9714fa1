import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {useRefreshControl} from '@/components/Screen/useRefreshControl';

import {useStyles} from './styles';

interface ScrollingTabProps {
  onRefresh: () => unknown;
  children: ReactNode;
}

/** The container of a tab whose content has a bounded length. */
export function ScrollingTab({onRefresh, children}: ScrollingTabProps) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}
