import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {useRefreshControl} from '@/components/Screen/useRefreshControl';

import {useStyles} from './styles';

interface ScrollingTabProps {
  children: ReactNode;
  onRefresh: () => unknown;
}

/** A tab that is not a list. */
export function ScrollingTab({children, onRefresh}: ScrollingTabProps) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={useRefreshControl(onRefresh)}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}
