import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Pressable, Text, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

import {translateMessage} from '@/i18n';

import type {DateTimeRequest} from '../../types';
import {useStyles} from './styles';

interface PickerOverlayProps {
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

/** Not a `Modal`, because iOS cannot present one from the root while a sheet is open. */
export function PickerOverlay({request, onClose}: PickerOverlayProps) {
  const styles = useStyles();
  const [date, setDate] = useState(request.value);
  const cancel = () => onClose(null);
  return (
    <FullWindowOverlay>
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
    </FullWindowOverlay>
  );
}
