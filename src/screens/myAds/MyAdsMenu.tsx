import { MenuButton, type MenuItem } from '../../components/ui';
import { useStartSelling } from '../../hooks/useStartSelling';
import { useStockActions } from '../../hooks/useStockActions';
import { useWords } from '../../i18n/format';

export function MyAdsMenu() {
  const { t } = useWords();
  const sellCar = useStartSelling('car');
  const sellPlate = useStartSelling('plate');
  const { importStock, addPhotos, publishStock, exportStock } = useStockActions();
  const items: MenuItem[] = [
    { icon: 'car-outline', label: t('sell.start.car'), onPress: sellCar },
    { icon: 'card-text-outline', label: t('sell.start.plate'), onPress: sellPlate },
    importStock,
    addPhotos,
    publishStock,
    exportStock,
  ];
  return <MenuButton title={t('myAds.title')} items={items} />;
}
