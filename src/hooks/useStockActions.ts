import { describeRequest } from '@sikka/contract/endpoint';
import { stockEndpoints } from '@sikka/contract/stock';
import dayjs from 'dayjs';
import { useState } from 'react';
import type { MenuItem } from '../components/ui';
import { useWords } from '../i18n/format';
import { useStack } from '../navigation/routes';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useWithAccount } from './useWithAccount';

/** The entry points to the stock tools, as props for a `ListRow` or items for a menu. */
export function useStockActions() {
  const { t, format } = useWords();
  const stack = useStack();
  const toast = useToast();
  const withAccount = useWithAccount();
  const { apiUrl, device, http, session } = useServices();
  const [isExporting, setIsExporting] = useState(false);

  async function downloadWorkbook() {
    // This request also renews an expired access token, which the native download cannot do.
    const { carCount } = await http.call(stockEndpoints.count, {});
    if (carCount === 0) return toast.show(t('stock.export.empty'));

    toast.show(t('stock.export.preparing'));
    const { url } = describeRequest(stockEndpoints.export, { language: format.language });
    await device.files.save({
      url: apiUrl + url,
      name: `sikka-stock-${dayjs().format('YYYY-MM-DD')}.xlsx`,
      headers: { Authorization: `Bearer ${session.credential()?.accessToken}` },
    });
  }

  async function exportStock() {
    setIsExporting(true);
    await downloadWorkbook().catch(toast.error);
    setIsExporting(false);
  }

  return {
    importStock: {
      icon: 'table-arrow-up',
      label: t('stock.title'),
      detail: t('stock.detail'),
      onPress: () => withAccount(() => stack.navigate('ImportStock')),
    },
    exportStock: {
      icon: 'table-arrow-down',
      label: t('stock.export.title'),
      detail: t('stock.export.detail'),
      disabled: isExporting,
      onPress: () => withAccount(exportStock),
    },
    addPhotos: {
      icon: 'image-multiple-outline',
      label: t('stockPhotos.title'),
      detail: t('stockPhotos.detail'),
      onPress: () => withAccount(() => stack.navigate('StockPhotos')),
    },
    publishStock: {
      icon: 'publish',
      label: t('stock.queue.title'),
      detail: t('publishStock.detail'),
      onPress: () => withAccount(() => stack.navigate('PublishStock')),
    },
    publishDrafts: {
      icon: 'camera-plus-outline',
      label: t('stockPhotos.oneByOne'),
      detail: t('stock.queue.detail'),
      onPress: () => withAccount(() => stack.navigate('PublishDrafts')),
    },
  } satisfies Record<string, MenuItem & { disabled?: boolean }>;
}
