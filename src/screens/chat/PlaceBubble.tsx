import { useState } from 'react';
import type { Coordinates } from '../../device/types';
import { useWords } from '../../i18n/format';
import { TileBubble, type BubbleProps } from './Bubble';
import { PlaceSheet } from './PlaceSheet';

export function PlaceBubble({ place, ...bubble }: BubbleProps & { place: Coordinates }) {
  const { t } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TileBubble
        {...bubble}
        icon="map-marker"
        label={t('chat.sharedLocation')}
        detail={t('chat.openMap')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PlaceSheet place={place} onClose={() => setIsOpen(false)} />}
    </>
  );
}
