import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, Pressable, Text, View} from 'react-native';

import {translateMessage} from '@/i18n';

import type {DateTimeRequest} from '../../types';
import {useStyles} from './styles';

interface PickerModalProps {
  request: DateTimeRequest;
  onClose(date: Date | null): void;
}

function ToolbarButton({label, onPress}: {label: string; onPress(): void}) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && styles.pressedButton]}>
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

export function PickerModal({request, onClose}: PickerModalProps) {
  const styles = useStyles();
  const [date, setDate] = useState(request.value);
  const cancel = () => onClose(null);
  return (
    <Modal transparent animationType="fade" onRequestClose={cancel}>
      <Pressable accessible={false} onPress={cancel} style={styles.backdrop} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={cancel}
        style={styles.sheet}>
        <View style={styles.toolbar}>
          <ToolbarButton
            label={translateMessage('common.cancel')}
            onPress={cancel}
          />
          <Text role="heading" style={styles.title}>
            {request.title}
          </Text>
          <ToolbarButton
            label={translateMessage('common.done')}
            onPress={() => onClose(date)}
          />
        </View>
        <NativeDateTimePicker
          display="spinner"
          mode={request.mode}
          value={date}
          minimumDate={request.minimumDate}
          maximumDate={request.maximumDate}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}
