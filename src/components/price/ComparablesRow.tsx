import type { AdKind } from '@sikka/contract/adFields';
import type { AdCard } from '@sikka/contract/ads';
import type { PriceGuide } from '@sikka/contract/prices';
import { sort } from 'd3-array';
import { useState } from 'react';
import { useOpenAd } from '../../hooks/useOpenAd';
import { useWords } from '../../i18n/format';
import { AdThumbnail } from '../ad/AdPicture';
import { Column, Icon, ListRow, Row, Sheet, Tap, Text } from '../ui';
import { describeComparable } from './describeComparable';

function ComparableLink({ ad, onPress }: { ad: AdCard; onPress(): void }) {
  const { format } = useWords();
  const { title, details, price, label } = describeComparable(ad, format);
  return (
    <Tap wide role="link" label={label} onPress={onPress}>
      <Row gap="md">
        <AdThumbnail ad={ad} width={84} />
        <Column grow>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
          <Text variant="label" weight="bold" color="accent">
            {price}
          </Text>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Tap>
  );
}

/** Shows the number of comparables in `guide`, and opens them as a list, cheapest first. */
export function ComparablesRow({ kind, guide }: { kind: AdKind; guide: PriceGuide }) {
  const { t } = useWords();
  const openAd = useOpenAd();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`price.similar.${kind}`, { count: guide.comparableCount });

  function openComparable(ad: AdCard) {
    setIsOpen(false);
    openAd(ad);
  }

  return (
    <>
      <ListRow
        icon="format-list-bulleted"
        label={title}
        detail={t('price.sellers', { count: guide.sellerCount })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {sort(guide.comparables, ad => ad.priceAed).map(ad => (
            <ComparableLink key={ad.id} ad={ad} onPress={() => openComparable(ad)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
