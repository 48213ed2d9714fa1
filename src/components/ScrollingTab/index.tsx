import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useRefreshControl} from '../Screen/useRefreshControl';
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
    <View style={styles.frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}
