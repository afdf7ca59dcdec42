import { useState } from 'react';
import { PinPicker } from '../../components/map/PinPicker';
import { ListRow, RowGroup } from '../../components/ui';
import type { Coordinates } from '../../device/types';
import { leftToRight, useWords } from '../../i18n/format';

interface Props {
  pin: Coordinates | null;
  onChange(pin: Coordinates | null): void;
}

const formatCoordinates = ({ lat, lng }: Coordinates) =>
  leftToRight(`${lat.toFixed(4)}, ${lng.toFixed(4)}`);

export function PinField({ pin, onChange }: Props) {
  const { t } = useWords();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="map-marker-outline"
          label={t(pin ? 'shop.movePin' : 'shop.addPin')}
          detail={pin ? formatCoordinates(pin) : t('shop.pinHint')}
          onPress={() => setIsPicking(true)}
        />
        {pin && (
          <ListRow
            destructive
            icon="map-marker-off-outline"
            label={t('shop.removePin')}
            trailing={null}
            onPress={() => onChange(null)}
          />
        )}
      </RowGroup>
      {isPicking && (
        <PinPicker
          title={t('shop.location')}
          confirmLabel={t('shop.usePin')}
          initialPin={pin ?? undefined}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
