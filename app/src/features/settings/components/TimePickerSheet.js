import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettingsSheet } from './SettingsSheet';
import { Button } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';

/** A sheet in which `TimeInput` edits a draft of `time`. Only Save passes it to `onConfirm`. */
export function TimePickerSheet({ isVisible, onClose, ...formProps }) {
  return (
    <SettingsSheet
      title="Reminder time"
      description="When do you have five minutes to spare?"
      isVisible={isVisible}
      onClose={onClose}
    >
      <TimeForm {...formProps} onCancel={onClose} />
    </SettingsSheet>
  );
}

function TimeForm({ TimeInput, time, onConfirm, onCancel }) {
  const [draftTime, setDraftTime] = useState(time);

  return (
    <>
      <View style={styles.input}>
        <TimeInput time={draftTime} onChange={setDraftTime} />
      </View>
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.action} />
        <Button label="Save" onPress={() => onConfirm(draftTime)} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { alignItems: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
