import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CameraType} from 'react-native-camera-kit';
import type {ScannerProps} from '../scanner';

const SCAN_INTERVAL_MS = 1000;

export function Scanner({onScan, isTorchOn}: ScannerProps): ReactElement {
  return (
    <Camera
      style={styles.camera}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
    />
  );
}

const styles = StyleSheet.create({camera: {flex: 1}});
