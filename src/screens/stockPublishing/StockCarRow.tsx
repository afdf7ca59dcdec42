import type { StockCar } from '@sikka/contract/stockPublishing';
import type { ComponentProps } from 'react';
import { AdThumbnail } from '../../components/ad/AdPicture';
import { Card, ListRow } from '../../components/ui';
import { dotted, leftToRight, useWords } from '../../i18n/format';
import { THUMBNAIL_WIDTH } from './PhotoThumbnail';

const VIN_SUFFIX_LENGTH = 6;

type Props = Omit<ComponentProps<typeof ListRow>, 'label'> & { car: StockCar };

/** A car with the stock number or VIN by which its seller tells it from similar ones. */
export function StockCarRow({ car, detail, ...row }: Props) {
  const { t, format } = useWords();
  const vinEnding = car.vin && t('myAds.vinEnding', { ending: car.vin.slice(-VIN_SUFFIX_LENGTH) });
  return (
    <Card flush>
      <ListRow
        leading={<AdThumbnail ad={car} width={THUMBNAIL_WIDTH} />}
        label={format.title(car)}
        detail={dotted(car.stockNumber ? leftToRight(car.stockNumber) : vinEnding, detail)}
        {...row}
      />
    </Card>
  );
}
