import { formatOpeningHours, isOpenAt, type OpeningHours } from '@sikka/contract/openingHours';
import type { Shop } from '@sikka/contract/shops';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MapSheet } from '../../components/map/MapSheet';
import {
  Badge,
  Button,
  FactTable,
  IconDisc,
  ListRow,
  Row,
  RowGroup,
  Sheet,
  Text,
} from '../../components/ui';
import type { Coordinates } from '../../device/types';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';

function MapRow({ name, address, pin }: { name: string; address: string; pin: Coordinates }) {
  const { t } = useWords();
  const { openInMaps } = useDevice();
  const toast = useToast();
  const [isMapOpen, setIsMapOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="map-marker-outline"
        label={address || t('shop.location')}
        detail={t('shop.showOnMap')}
        onPress={() => setIsMapOpen(true)}
      />
      {isMapOpen && (
        <MapSheet title={name} center={pin} pin={pin} onClose={() => setIsMapOpen(false)}>
          <Button
            icon="directions"
            label={t('chat.openInMaps')}
            onPress={() => openInMaps(pin, name).catch(() => toast.show(t('chat.noMapsApp')))}
          />
        </MapSheet>
      )}
    </>
  );
}

const AddressRow = ({ address }: { address: string }) => (
  <Row gap="md" style={styles.row}>
    <IconDisc name="map-marker-outline" />
    <Text selectable weight="medium">
      {address}
    </Text>
  </Row>
);

function OpeningHoursRow({ hours }: { hours: OpeningHours }) {
  const { t, format } = useWords();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOpen = isOpenAt(hours, Date.now());
  const status = t(isOpen ? 'shop.openNow' : 'shop.closedNow');
  const rows = formatOpeningHours(hours, format.language);
  return (
    <>
      <ListRow
        icon="clock-outline"
        label={t('shop.openingHours')}
        accessibilityHint={status}
        trailing={<Badge tone={isOpen ? 'good' : 'neutral'} label={status} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('shop.openingHours')} onClose={() => setIsSheetOpen(false)}>
          <FactTable facts={rows.map(({ days, times }) => ({ label: days, value: times }))} />
        </Sheet>
      )}
    </>
  );
}

export function ShopDetails({ name, shop }: { name: string; shop: Shop }) {
  const { address, pin, openingHours } = shop;
  const hasHours = openingHours.flat().length > 0;
  if (!address && !pin && !hasHours) return null;
  return (
    <RowGroup>
      {pin && <MapRow name={name} address={address} pin={pin} />}
      {!pin && !!address && <AddressRow address={address} />}
      {hasHours && <OpeningHoursRow hours={openingHours} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
