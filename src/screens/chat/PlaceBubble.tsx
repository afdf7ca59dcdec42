import { useState } from 'react';
import { MapSheet } from '../../components/map/MapSheet';
import { Button } from '../../components/ui';
import type { Coordinates } from '../../device/types';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { TileBubble, type BubbleProps } from './Bubble';

export function PlaceBubble({ place, ...bubble }: BubbleProps & { place: Coordinates }) {
  const { t } = useWords();
  const { openInMaps } = useDevice();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('chat.sharedLocation');
  return (
    <>
      <TileBubble
        {...bubble}
        icon="map-marker"
        label={title}
        detail={t('chat.openMap')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MapSheet
          title={title}
          safetyTip={t('chat.meetingTip')}
          center={place}
          pin={place}
          onClose={() => setIsOpen(false)}
        >
          <Button
            icon="directions"
            label={t('chat.openInMaps')}
            onPress={() => openInMaps(place, title).catch(() => toast.show(t('chat.noMapsApp')))}
          />
        </MapSheet>
      )}
    </>
  );
}
