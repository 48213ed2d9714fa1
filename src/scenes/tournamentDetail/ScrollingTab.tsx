import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useRefreshControl} from '@/components/Screen/useRefreshControl';

import {useStyles} from './styles';

interface ScrollingTabProps {
  children: ReactNode;
  onRefresh: () => unknown;
}

/** A tab that is not a list. */
export function ScrollingTab({children, onRefresh}: ScrollingTabProps) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={styles.scrollFrame}>
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}>
        {children}
      </ScrollView>
    </View>
  );
}
