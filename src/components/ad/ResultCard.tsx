import type { AdCard, CarCard, PlateCard } from '@sikka/contract/ads';
import { getSubtitleTrim } from '@sikka/contract/adTitle';
import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { dotted, useWords } from '../../i18n/format';
import { radius, space, themedStyles, useIsNarrow } from '../../theme';
import { CompareTick } from '../compare/CompareTick';
import { PriceTag } from '../price/PriceTag';
import { Column, Icon, Row, Text, type IconName } from '../ui';
import { CardFrame } from './CardFrame';
import { PatternTags } from './PatternTags';
import { useMonthlyText } from './useMonthlyText';

interface DetailProps {
  icon: IconName;
  text: string;
  style?: StyleProp<ViewStyle>;
}

const Detail = memo(({ icon, text, style }: DetailProps) => (
  <Row gap="xs" style={[useStyles().detail, style]}>
    <Icon name={icon} size={16} color="muted" />
    <Text variant="caption" color="muted" numberOfLines={2}>
      {text}
    </Text>
  </Row>
));

function CarResult({ ad }: { ad: CarCard }) {
  const { t, format } = useWords();
  const styles = useStyles();
  const monthlyText = useMonthlyText(ad);
  const isNarrow = useIsNarrow();
  return (
    <CardFrame
      ad={ad}
      pictureRatio={16 / 9}
      pictureNote={t('ad.photos', { count: ad.photoCount })}
      bottomControls={<CompareTick worded item={ad} />}
    >
      <View style={!isNarrow && styles.titleBesidePrice}>
        <Column grow={!isNarrow}>
          <Text variant="strong" numberOfLines={3}>
            {format.title(ad)}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {dotted(
              getSubtitleTrim(ad) ?? format.label('bodyType', ad.bodyType),
              format.label('regionalSpecs', ad.regionalSpecs),
              // Nearly every car is a petrol automatic, so only the exceptions are named.
              ad.fuel !== 'petrol' && format.label('fuel', ad.fuel),
              ad.transmission !== 'automatic' && format.label('transmission', ad.transmission),
            )}
          </Text>
        </Column>
        <View style={isNarrow ? styles.priceRow : styles.priceColumn}>
          <Text variant="heading" color="accent">
            {format.aed(ad.priceAed)}
          </Text>
          {monthlyText && (
            <Text variant="caption" weight="medium">
              {monthlyText}
            </Text>
          )}
          {ad.priceRating && <PriceTag rating={ad.priceRating} />}
        </View>
      </View>
      <Row wrap gap="xs" justify="space-between" style={styles.specs}>
        <Detail icon="speedometer" text={format.km(ad.mileageKm)} />
        {ad.accidentHistory && (
          <Detail
            icon={ad.accidentHistory === 'none' ? 'shield-check-outline' : 'alert-outline'}
            text={format.label('accidentHistory', ad.accidentHistory)}
          />
        )}
        {ad.sellerType && (
          <Detail
            icon={ad.sellerType === 'trader' ? 'storefront-outline' : 'account-outline'}
            text={format.label('sellerType', ad.sellerType)}
          />
        )}
      </Row>
      <Detail
        icon="map-marker-outline"
        text={dotted(format.label('city', ad.city), format.ago(ad.publishedAt))}
        style={styles.besideTick}
      />
    </CardFrame>
  );
}

function PlateResult({ ad }: { ad: PlateCard }) {
  const { t, format } = useWords();
  const digits = t('specs.digits', { count: ad.number?.length ?? 0 });
  return (
    <CardFrame
      ad={ad}
      pictureRatio={10 / 3}
      heartBelow
      bottomControls={<CompareTick worded item={ad} />}
    >
      <Row wrap>
        <Text variant="heading" color="accent">
          {format.aed(ad.priceAed)}
        </Text>
        <PatternTags number={ad.number} />
      </Row>
      <Text variant="caption" color="muted" style={useStyles().besideTickAndHeart}>
        {dotted(format.label('emirate', ad.emirate), digits, format.ago(ad.publishedAt))}
      </Text>
    </CardFrame>
  );
}

/** An ad across the width of a list. */
export const ResultCard = memo(({ ad }: { ad: AdCard }) =>
  ad.kind === 'car' ? <CarResult ad={ad} /> : <PlateResult ad={ad} />,
);

const useStyles = themedStyles(colors => ({
  detail: { flexShrink: 1 },
  titleBesidePrice: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  priceColumn: { alignItems: 'flex-end' },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  specs: {
    marginTop: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: 6,
    borderRadius: radius.small,
    backgroundColor: colors.page,
  },
  besideTick: { marginTop: 10, marginEnd: 100 },
  besideTickAndHeart: { marginTop: 10, marginEnd: 136 },
}));
