import type { Ad, AdCard } from '@sikka/contract/ads';
import { memo, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdFacts } from '../../components/ad/AdFacts';
import { AdGallery } from '../../components/ad/AdGallery';
import { AdHeading } from '../../components/ad/AdHeading';
import { ConfirmationNotice } from '../../components/ad/ConfirmationNotice';
import { PlateRarity } from '../../components/ad/PlateRarity';
import { PriceSummary } from '../../components/price/PriceSummary';
import { space } from '../../theme';
import { OfferButton } from '../chat/deals/OfferButton';
import { OwnerNotices } from './OwnerNotices';
import { PlateOwnerSection } from './PlateOwnerSection';
import { SaleSummary } from './SaleSummary';

interface Props {
  card: AdCard;
  /** Undefined until the request for the ad completes. */
  ad?: Ad;
  galleryHeightRef: RefObject<number>;
}

const CardSections = memo(({ card }: { card: AdCard }) => (
  <>
    <PriceSummary ad={card} />
    {card.kind === 'plate' && <PlateRarity number={card.number} />}
    <AdFacts ad={card} />
    <OfferButton ad={card} />
  </>
));

/** The top of an ad, which renders from its card. */
export const AdOverview = memo(({ card, ad, galleryHeightRef }: Props) => (
  <>
    <View
      style={styles.edgeToEdge}
      onLayout={({ nativeEvent }) => {
        galleryHeightRef.current = nativeEvent.layout.height;
      }}
    >
      <AdGallery ad={card} media={ad?.media} />
    </View>
    <AdHeading ad={card} />
    {ad && <OwnerNotices ad={ad} />}
    {!!ad?.confirmationDueAt && <ConfirmationNotice ad={ad} dueAt={ad.confirmationDueAt} />}
    {card.status === 'sold' && <SaleSummary ad={card} />}
    {ad?.kind === 'plate' && <PlateOwnerSection ad={ad} />}
    <CardSections card={card} />
  </>
));

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.page } });
