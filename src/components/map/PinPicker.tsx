import { useCallback, useEffect, useState } from 'react';
import type { Coordinates } from '../../device/types';
import { useAppStore } from '../../hooks/store';
import { useDevice } from '../../hooks/useServices';
import { useWords } from '../../i18n/format';
import { locatingEnded } from '../../store/composer';
import { Button, IconButton, Row, Text } from '../ui';
import { MapSheet } from './MapSheet';

const DOWNTOWN_DUBAI = { lat: 25.1972, lng: 55.2744 };

/** Where the phone is. It looks at once, unless it has been refused before. */
function usePosition() {
  const { locate } = useDevice();
  const store = useAppStore();
  const [position, setPosition] = useState<Coordinates | 'locating' | 'notLocated'>();

  const find = useCallback(async () => {
    setPosition('locating');
    const place = await locate();
    store.dispatch(locatingEnded({ found: !!place }));
    setPosition(place ?? 'notLocated');
  }, [locate, store]);

  useEffect(() => {
    if (store.getState().composer.locatesUnasked) void find();
  }, [find, store]);

  return typeof position === 'string' ? { find, status: position } : { find, here: position };
}

export interface PinPickerProps {
  title: string;
  confirmLabel: string;
  safetyTip?: string;
  initialPin?: Coordinates;
  onPick(place: Coordinates): void;
  onClose(): void;
}

export function PinPicker({ confirmLabel, initialPin, onPick, onClose, ...sheet }: PinPickerProps) {
  const { t } = useWords();
  const { here, status, find } = usePosition();
  const [dropped, setDropped] = useState(initialPin);
  const pin = dropped ?? here;

  function pinMe() {
    setDropped(undefined);
    void find();
  }

  function confirmPin() {
    if (pin) onPick(pin);
    onClose();
  }

  return (
    <MapSheet
      {...sheet}
      center={(dropped && initialPin) ?? here ?? DOWNTOWN_DUBAI}
      pin={pin}
      onPin={setDropped}
      onClose={onClose}
    >
      <Row justify="space-between">
        <Text variant="small" color="muted" role="status">
          {t(pin ? 'chat.movePin' : `chat.${status ?? 'dropPin'}`)}
        </Text>
        <IconButton
          look="tinted"
          icon="crosshairs-gps"
          label={t('chat.myLocation')}
          disabled={status === 'locating'}
          onPress={pinMe}
        />
      </Row>
      <Button label={confirmLabel} disabled={!pin} onPress={confirmPin} />
    </MapSheet>
  );
}
