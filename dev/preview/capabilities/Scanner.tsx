import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {ScannerProps} from '../../../src/platform/scanner';

/** Replaces the camera with a text field: Enter reports the typed code. */
export function Scanner({onScan}: ScannerProps): ReactElement {
  const [code, setCode] = useState('');

  function submitCode(): void {
    if (code) {
      onScan(code);
      setCode('');
    }
  }

  return (
    <View style={styles.viewfinder}>
      <TextInput
        accessibilityLabel="Scanned code"
        placeholder="Type a code and press Enter"
        placeholderTextColor="dimgray"
        blurOnSubmit={false}
        style={styles.input}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: 'black',
  },
  input: {
    height: 56,
    paddingHorizontal: 16,
    borderRadius: 12,
    fontSize: 16,
    color: 'black',
    backgroundColor: 'white',
  },
});
