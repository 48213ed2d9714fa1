import {View} from 'react-native';

import {DecisionRow} from '@/components/DecisionRow';
import {RestoreButton} from '@/components/RestoreButton';
import type {AuditEntry} from '@/data/api';

import {useStyles} from './styles';

interface AuditRowProps {
  entry: AuditEntry;
  onPress?: () => void;
  onRestore?: () => void;
}

export function AuditRow({entry, onPress, onRestore}: AuditRowProps) {
  const styles = useStyles();
  return (
    <>
      <DecisionRow decision={entry} onPress={onPress} />
      {onRestore && (
        <View style={styles.action}>
          <RestoreButton size="small" onPress={onRestore} />
        </View>
      )}
    </>
  );
}
