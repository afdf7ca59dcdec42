import type { AdCard } from '@sikka/contract/ads';
import { maySee } from '@sikka/contract/adStatus';
import { memo } from 'react';
import { OwnerMenu } from '../../components/ad/OwnerMenu';
import { ReportMenu } from '../../components/report/ReportMenu';
import { Heart } from '../../components/saved/Heart';
import { Column, IconButton, Row, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useGoBack } from '../../hooks/useGoBack';
import { useWords } from '../../i18n/format';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { ShareButton } from './ShareButton';

export const AD_BUTTONS_HEIGHT = TOUCH_TARGET + 2 * space.md;

interface MenuProps {
  ad: AdCard;
  look: 'onPhoto' | 'quiet';
}

function VisitorMenu({ ad, look }: MenuProps) {
  const title = useWords().format.title(ad);
  return <ReportMenu look={look} title={title} target={{ targetType: 'ad', targetId: ad.id }} />;
}

/** The round buttons that float over the gallery. `isOpaque` turns them into a titled header. */
export const AdButtons = memo(({ ad, isOpaque }: { ad: AdCard; isOpaque: boolean }) => {
  const styles = useStyles();
  const { t, format } = useWords();
  const goBack = useGoBack();
  const mine = useIsMine(ad.sellerId);
  const look = isOpaque ? 'quiet' : 'onPhoto';
  return (
    <Row style={[styles.buttons, isOpaque ? styles.opaque : styles.transparent]}>
      <IconButton look={look} icon="arrow-left" label={t('common.back')} onPress={goBack} />
      <Column grow style={styles.title}>
        {isOpaque && (
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {format.title(ad)}
          </Text>
        )}
      </Column>
      <Row>
        {maySee(ad) && <ShareButton adId={ad.id} look={look} />}
        {!mine && <Heart look={look} ad={ad} />}
        {mine ? (
          <OwnerMenu ad={ad} look={look} onDeleted={goBack} />
        ) : (
          <VisitorMenu ad={ad} look={look} />
        )}
      </Row>
    </Row>
  );
});

const useStyles = themedStyles(colors => ({
  buttons: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: AD_BUTTONS_HEIGHT,
    paddingHorizontal: space.lg,
  },
  title: { pointerEvents: 'none' },
  transparent: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.page, boxShadow: `0 1px 0 ${colors.border}` },
}));
