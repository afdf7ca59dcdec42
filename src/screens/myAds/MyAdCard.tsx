import type { MyAd } from '@sikka/contract/myAds';
import { dubaiDay } from '@sikka/contract/time';
import { View } from 'react-native';
import { AdThumbnail } from '../../components/ad/AdPicture';
import { ConfirmationNotice } from '../../components/ad/ConfirmationNotice';
import { OwnerMenu } from '../../components/ad/OwnerMenu';
import { StatusBadge } from '../../components/ad/StatusBadge';
import { PriceTag } from '../../components/price/PriceTag';
import {
  Card,
  CheckMark,
  Column,
  Divider,
  IconButton,
  Notice,
  Row,
  Tap,
  Text,
} from '../../components/ui';
import { useOwnerActions } from '../../hooks/useOwnerActions';
import { dotted, leftToRight, useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { AdStats } from './stats/AdStats';
import type { Selection } from './useSelection';

export const CARD_HEIGHT = 164;

const THUMBNAIL_WIDTH = 104;
/** The serial number, by which a trader tells identical cars apart. */
const VIN_SUFFIX_LENGTH = 6;

/** Calendar days from publication to the sale or today, counting both. */
const countDaysOnSale = (publishedAt: string, soldAt: string | null) =>
  1 +
  Math.max(
    0,
    dubaiDay(soldAt ? Date.parse(soldAt) : Date.now()) - dubaiDay(Date.parse(publishedAt)),
  );

function AdSummary({ ad }: { ad: MyAd }) {
  const { t, format } = useWords();
  const styles = useStyles();
  return (
    <Column grow>
      <Text variant="label" numberOfLines={2}>
        {format.title(ad)}
      </Text>
      {ad.priceAed !== null && (
        <Text variant="strong" weight="bold" color="accent">
          {format.aed(ad.priceAed)}
        </Text>
      )}
      {ad.kind === 'car' && (
        <View style={styles.wrappingRow}>
          {ad.mileageKm !== null && (
            <Text variant="caption" color="muted">
              {format.km(ad.mileageKm)}
            </Text>
          )}
          {!!ad.stockNumber && (
            <Text variant="caption" color="muted">
              {leftToRight(`#${ad.stockNumber}`)}
            </Text>
          )}
          {!ad.stockNumber && !!ad.vin && (
            <Text variant="caption" color="muted">
              {t('myAds.vinEnding', { ending: ad.vin.slice(-VIN_SUFFIX_LENGTH) })}
            </Text>
          )}
        </View>
      )}
      <View style={[styles.wrappingRow, styles.status]}>
        <StatusBadge ad={ad} />
        {ad.kind === 'car' && ad.status === 'active' && ad.priceRating && (
          <PriceTag rating={ad.priceRating} />
        )}
        {!!ad.publishedAt && (
          <Text variant="caption" color="muted">
            {dotted(
              ad.soldAt && format.date(ad.soldAt),
              t('myAds.daysOnSale', { count: countDaysOnSale(ad.publishedAt, ad.soldAt) }),
            )}
          </Text>
        )}
      </View>
    </Column>
  );
}

interface Props {
  ad: MyAd;
  /** Omitted where the ad's status has no bulk action. */
  selection?: Selection;
}

export function MyAdCard({ ad, selection }: Props) {
  const { t, format } = useWords();
  const styles = useStyles();
  const stack = useStack();
  const { edit } = useOwnerActions(ad);
  const name = format.title(ad);
  const isDraft = ad.status === 'draft';
  const isSelecting = !!selection?.isActive;
  const isSelected = !!selection?.ids.includes(ad.id);
  const toggleSelected =
    selection && (() => selection.toggleAd({ id: ad.id, title: name, priceAed: ad.priceAed }));
  const openAd = isDraft ? edit : () => stack.push('Ad', { id: ad.id });

  return (
    <Card flush style={isSelected && styles.selected}>
      <Tap
        wide
        role={isSelecting ? 'checkbox' : 'link'}
        aria-checked={isSelecting ? isSelected : undefined}
        label={ad.priceAed === null ? name : `${name}, ${format.aed(ad.priceAed)}`}
        onPress={isSelecting ? toggleSelected : openAd}
        onLongPress={toggleSelected}
        style={styles.body}
      >
        <AdThumbnail ad={ad} width={THUMBNAIL_WIDTH} />
        <AdSummary ad={ad} />
        {isSelecting && (
          <View style={styles.checkMark}>
            <CheckMark checked={isSelected} />
          </View>
        )}
      </Tap>
      {!!ad.hiddenReason && (
        <Column style={styles.reason}>
          <Notice written tone="danger" title={t('ad.hiddenTitle')} text={ad.hiddenReason} />
        </Column>
      )}
      {!!ad.confirmationDueAt && (
        <Column style={styles.reason}>
          <ConfirmationNotice key={ad.id} ad={ad} dueAt={ad.confirmationDueAt} />
        </Column>
      )}
      <Divider />
      {/* The key closes an open sheet when the list recycles this card for another ad. */}
      <Row key={ad.id} gap="none" style={styles.footer}>
        <Column grow>
          {ad.publishedAt ? (
            <AdStats ad={ad} />
          ) : (
            <Text variant="caption" color="muted">
              {t('myAds.savedAgo', { when: format.ago(ad.updatedAt) })}
            </Text>
          )}
        </Column>
        {!isSelecting && (
          <>
            <IconButton
              look="plain"
              icon="pencil-outline"
              label={t('myAds.editNamed', { name })}
              onPress={edit}
            />
            <OwnerMenu ad={ad} look="plain" label={t('myAds.moreNamed', { name })} />
          </>
        )}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  selected: { borderColor: colors.accent },
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  status: { paddingTop: space.xs },
  // Positioned over the thumbnail, so that entering selection does not reflow the list.
  checkMark: {
    position: 'absolute',
    top: space.sm,
    start: space.sm,
    padding: 2,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  reason: { paddingHorizontal: space.md, paddingBottom: space.md },
  footer: { minHeight: TOUCH_TARGET, paddingStart: space.md, paddingEnd: space.xs },
}));
