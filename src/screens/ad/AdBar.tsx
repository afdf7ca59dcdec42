import type { AdCard } from '@sikka/contract/ads';
import { isFinanceable } from '@sikka/contract/loan';
import { memo } from 'react';
import { Button, Column, Footer, Row, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useOwnerActions } from '../../hooks/useOwnerActions';
import { useWords } from '../../i18n/format';
import { useIsNarrow } from '../../theme';
import { ChatButton } from '../chat/ChatButton';
import { CompareButton } from './CompareButton';
import { MonthlyEstimate } from './loan/MonthlyEstimate';

const COMPACT_BREAKPOINT = 360;

function EditButton({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  return (
    <Button icon="pencil-outline" label={t('common.edit')} onPress={useOwnerActions(ad).edit} />
  );
}

/** The price and the main action, always in reach. */
export const AdBar = memo(({ ad }: { ad: AdCard }) => {
  const { format } = useWords();
  const isOwnAd = useIsMine(ad.sellerId);
  const isCompact = useIsNarrow(COMPACT_BREAKPOINT);
  const price = (
    <Text variant={isCompact ? 'strong' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
      {format.aed(ad.priceAed)}
    </Text>
  );
  return (
    <Footer>
      <Row gap={isCompact ? 'xs' : 'sm'}>
        <Column grow>
          {isFinanceable(ad) ? (
            // The key resets the down payment, whose limits depend on the price.
            <MonthlyEstimate key={ad.priceAed} car={ad} isCompact={isCompact}>
              {price}
            </MonthlyEstimate>
          ) : (
            price
          )}
        </Column>
        <CompareButton ad={ad} />
        {isOwnAd ? <EditButton ad={ad} /> : <ChatButton ad={ad} />}
      </Row>
    </Footer>
  );
});
