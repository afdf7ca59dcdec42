import type { AdCard } from '@sikka/contract/ads';
import { maySee } from '@sikka/contract/adStatus';
import { StyleSheet } from 'react-native';
import { ReportMenu } from '../../components/report/ReportMenu';
import { Heart } from '../../components/saved/Heart';
import { IconButton, MenuButton, Row } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useGoBack } from '../../hooks/useGoBack';
import { useOwnerActions } from '../../hooks/useOwnerActions';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { ShareButton } from './ShareButton';

function OwnerMenu({ ad }: { ad: AdCard }) {
  const { format } = useWords();
  const { menu } = useOwnerActions(ad, useGoBack());
  return <MenuButton look="onPhoto" title={format.title(ad)} items={menu} />;
}

function VisitorMenu({ ad }: { ad: AdCard }) {
  const title = useWords().format.title(ad);
  return <ReportMenu look="onPhoto" title={title} target={{ targetType: 'ad', targetId: ad.id }} />;
}

/** The round buttons that float over the top of an ad. */
export function AdButtons({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  const goBack = useGoBack();
  const mine = useIsMine(ad.sellerId);
  return (
    <Row justify="space-between" style={styles.buttons}>
      <IconButton look="onPhoto" icon="arrow-left" label={t('common.back')} onPress={goBack} />
      <Row>
        {maySee(ad) && <ShareButton adId={ad.id} />}
        {!mine && <Heart onPhoto ad={ad} />}
        {mine ? <OwnerMenu ad={ad} /> : <VisitorMenu ad={ad} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: space.md,
    start: space.lg,
    end: space.lg,
    pointerEvents: 'box-none',
  },
});
