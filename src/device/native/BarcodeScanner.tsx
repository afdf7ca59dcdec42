import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';
import type { BarcodeScannerProps } from '../types';
import { mayUseCamera } from './cameraPermission';

const isInFront = () => AppState.currentState === 'active';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function BarcodeScanner({ onRead, onUnavailable, style }: BarcodeScannerProps) {
  const camera = useCameraDevice('back');
  const [allowed, setAllowed] = useState(false);
  const inFront = useSyncExternalStore(watchAppState, isInFront);
  const reportUnavailable = useRef(onUnavailable);

  const codeScanner = useCodeScanner({
    codeTypes: ['code-39', 'code-128', 'data-matrix', 'qr'],
    onCodeScanned: codes => codes.forEach(({ value }) => value && onRead(value)),
  });

  useEffect(() => {
    if (!camera) {
      reportUnavailable.current('noCamera');
      return;
    }
    void mayUseCamera().then(may =>
      may ? setAllowed(true) : reportUnavailable.current('refused'),
    );
  }, [camera]);

  return (
    <View style={style}>
      {camera && allowed && (
        <Camera
          device={camera}
          isActive={inFront}
          codeScanner={codeScanner}
          onError={() => onUnavailable('noCamera')}
          // The default surface on Android ignores rounded corners.
          androidPreviewViewType="texture-view"
          enableZoomGesture
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
