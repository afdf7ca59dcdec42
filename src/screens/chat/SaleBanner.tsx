import type { AdCard } from '@sikka/contract/ads';
import { Button, Column, Icon, Row, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { dotted, useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { salesApi } from '../../store/api/sales';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';

/** Says that the ad is sold. The conversation with its buyer also shows the price. */
export function SaleBanner({ ad, conversationId }: { ad: AdCard; conversationId: string }) {
  const { t, format } = useWords();
  const styles = useStyles();
  const stack = useStack();
  const isSeller = useIsMine(ad.sellerId);
  const sale = salesApi.useSaleQuery({ id: ad.id }).currentData?.sale;
  const isWithBuyer = sale?.conversationId === conversationId;

  return (
    <Row role="status" style={styles.banner}>
      <Icon name="check-decagram-outline" color="accent" />
      <Column grow style={styles.text}>
        <Text variant="label">
          {isWithBuyer
            ? dotted(
                t(isSeller ? 'sale.soldToThisBuyer' : 'sale.soldToYou'),
                format.aed(sale.soldPriceAed),
              )
            : t(`sale.sold.${ad.kind}`)}
        </Text>
      </Column>
      {isWithBuyer && !isSeller && !sale.isReviewed && (
        <Button
          small
          look="plain"
          label={t('seller.write')}
          onPress={() => stack.navigate('WriteReview', { id: ad.sellerId })}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.page,
    backgroundColor: colors.accentTint,
  },
  text: { paddingVertical: space.xs },
}));
