import { useState } from 'react';
import { View } from 'react-native';
import { Sheet, Text } from '../../../components/ui';
import type { BarcodeScannerProps } from '../../../device/types';
import { useDevice } from '../../../hooks/useServices';
import { useWords } from '../../../i18n/format';
import { radius, space, themedStyles } from '../../../theme';
import { findVin } from './findVin';

interface Props extends Pick<BarcodeScannerProps, 'onUnavailable'> {
  onVin(vin: string): void;
  onClose(): void;
}

export function VinScanner({ onVin, onUnavailable, onClose }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const { BarcodeScanner, haptic } = useDevice();
  const [sawOtherCode, setSawOtherCode] = useState(false);

  function read(text: string) {
    const vin = findVin(text);
    if (!vin) return setSawOtherCode(true);
    haptic('success');
    onVin(vin);
    onClose();
  }

  return (
    <Sheet title={t('sell.scan')} onClose={onClose}>
      <View>
        <BarcodeScanner onRead={read} onUnavailable={onUnavailable} style={styles.camera} />
        <View style={styles.target} />
      </View>
      <Text variant="small" color={sawOtherCode ? 'warning' : 'muted'} aria-live="polite">
        {t(sawOtherCode ? 'sell.scanNoVin' : 'sell.scanHelp')}
      </Text>
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  camera: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.stage,
  },
  target: {
    position: 'absolute',
    top: '30%',
    bottom: '30%',
    start: space.xl,
    end: space.xl,
    borderWidth: 2,
    borderColor: colors.onFill,
    borderRadius: radius.field,
    pointerEvents: 'none',
  },
}));
