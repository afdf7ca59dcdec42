import type { AdCard } from '@sikka/contract/ads';
import { StyleSheet } from 'react-native';
import { needsStatusBadge, StatusBadge } from '../../components/ad/StatusBadge';
import { Column, Icon, Row, Tap, Text } from '../../components/ui';
import { useOpenAd } from '../../hooks/useOpenAd';
import { dotted, useWords } from '../../i18n/format';
import { ChatAdPicture } from './ChatAdPicture';

/** The ad that a chat is about. */
export function ChatSubject({ ad }: { ad: AdCard | null }) {
  const { t, format } = useWords();
  const openAd = useOpenAd();
  const picture = <ChatAdPicture ad={ad} width={60} />;

  if (!ad) {
    return (
      <Row gap="md">
        {picture}
        <Text variant="label" color="muted">
          {t('chat.adRemoved')}
        </Text>
      </Row>
    );
  }
  return (
    <Tap
      wide
      role="link"
      label={format.title(ad)}
      accessibilityHint={dotted(
        format.aed(ad.priceAed),
        ad.status === 'sold' && t('ad.status.sold'),
        ad.reserved && t('ad.reserved'),
      )}
      onPress={() => openAd(ad)}
    >
      <Row gap="md">
        {picture}
        <Column grow>
          <Text variant="small" numberOfLines={1}>
            {format.title(ad)}
          </Text>
          <Row wrap style={styles.price}>
            <Text variant="label" color="accent">
              {format.aed(ad.priceAed)}
            </Text>
            {needsStatusBadge(ad) && <StatusBadge ad={ad} />}
          </Row>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({ price: { rowGap: 0 } });
