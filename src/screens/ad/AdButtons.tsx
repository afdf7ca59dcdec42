import type { AdCard } from '@sikka/contract/ads';
import { maySee } from '@sikka/contract/adStatus';
import { ReportMenu } from '../../components/report/ReportMenu';
import { Heart } from '../../components/saved/Heart';
import { IconButton, MenuButton, Row } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useGoBack } from '../../hooks/useGoBack';
import { useOwnerActions } from '../../hooks/useOwnerActions';
import { useWords } from '../../i18n/format';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { ShareButton } from './ShareButton';

export const AD_BUTTONS_HEIGHT = TOUCH_TARGET + 2 * space.md;

function OwnerMenu({ ad }: { ad: AdCard }) {
  const { format } = useWords();
  const { menu } = useOwnerActions(ad, useGoBack());
  return <MenuButton look="onPhoto" title={format.title(ad)} items={menu} />;
}

function VisitorMenu({ ad }: { ad: AdCard }) {
  const title = useWords().format.title(ad);
  return <ReportMenu look="onPhoto" title={title} target={{ targetType: 'ad', targetId: ad.id }} />;
}

/** The round buttons that float over the gallery. `isOpaque` puts a bar behind them. */
export function AdButtons({ ad, isOpaque }: { ad: AdCard; isOpaque: boolean }) {
  const styles = useStyles();
  const { t } = useWords();
  const goBack = useGoBack();
  const mine = useIsMine(ad.sellerId);
  return (
    <Row
      justify="space-between"
      style={[styles.buttons, isOpaque ? styles.opaque : styles.transparent]}
    >
      <IconButton look="onPhoto" icon="arrow-left" label={t('common.back')} onPress={goBack} />
      <Row>
        {maySee(ad) && <ShareButton adId={ad.id} />}
        {!mine && <Heart onPhoto ad={ad} />}
        {mine ? <OwnerMenu ad={ad} /> : <VisitorMenu ad={ad} />}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  buttons: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: AD_BUTTONS_HEIGHT,
    paddingHorizontal: space.lg,
  },
  transparent: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.page, boxShadow: `0 1px 0 ${colors.border}` },
}));
