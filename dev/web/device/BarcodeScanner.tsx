import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { BarcodeScannerProps } from '../../../src/device/types';

// Only some browsers have it, and TypeScript's DOM types leave it out.
declare const BarcodeDetector: new () => {
  detect(source: HTMLVideoElement): Promise<{ rawValue: string }[]>;
};

const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

async function openCamera() {
  if (!('BarcodeDetector' in window)) {
    throw new Error('This browser reads no barcodes');
  }
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

export function BarcodeScanner({ onRead, onUnavailable, style }: BarcodeScannerProps) {
  const preview = useRef<HTMLVideoElement>(null);
  const reportUnavailable = useRef(onUnavailable);

  useEffect(() => {
    const video = preview.current!;
    const opening = openCamera().then(
      stream => (video.srcObject = stream),
      (error: Error) =>
        reportUnavailable.current(error.name === 'NotAllowedError' ? 'refused' : 'noCamera'),
    );
    return () => {
      void opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
    };
  }, []);

  async function scan(frame: HTMLVideoElement) {
    const codes = await new BarcodeDetector().detect(frame);
    codes.forEach(code => onRead(code.rawValue));
  }

  return (
    <View style={style}>
      <video
        ref={preview}
        onTimeUpdate={event => scan(event.currentTarget)}
        style={fill}
        autoPlay
        muted
        playsInline
      />
    </View>
  );
}
