import type { PublicUser } from '@sikka/contract/accounts';
import type { AdCard } from '@sikka/contract/ads';
import type { Evidence, FiledReport } from '@sikka/contract/moderation';
import { SellerLine } from '../../components/SellerLine';
import { Badge, Column, Row, Tap, Text } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { EvidenceBox } from './EvidenceBox';
import { PhotoComparison } from './PhotoComparison';
import { TargetHeading } from './TargetHeading';

function AdLink({ ad, seller }: { ad: AdCard; seller: PublicUser | null }) {
  const { t, format } = useWords();
  const stack = useStack();
  return (
    <Tap
      wide
      role="link"
      label={format.title(ad)}
      accessibilityHint={dotted(seller?.displayName, format.aed(ad.priceAed))}
      onPress={() => stack.push('Case', { targetType: 'ad', targetId: ad.id })}
    >
      <Column gap="xs">
        <TargetHeading targetType="ad" ad={ad} owner={seller} />
        <Row wrap align="baseline">
          <Text variant="label">{format.aed(ad.priceAed)}</Text>
          <Text variant="caption" color="muted">
            {dotted(t(`ad.status.${ad.status}`), format.ago(ad.publishedAt))}
          </Text>
        </Row>
      </Column>
    </Tap>
  );
}

function UserLink({ user }: { user: PublicUser }) {
  const stack = useStack();
  return (
    <Tap
      wide
      role="link"
      label={user.displayName}
      onPress={() => stack.push('Case', { targetType: 'user', targetId: user.id })}
    >
      <Column gap="sm">
        <TargetHeading targetType="user" ad={null} owner={user} />
        <SellerLine seller={user} />
      </Column>
    </Tap>
  );
}

function HiddenItem({ adTitle, reason, hiddenAt, matches }: NonNullable<Evidence['hiddenItem']>) {
  const { t, format } = useWords();
  return (
    <EvidenceBox title={t('moderation.evidence.hiddenOn', { date: format.date(hiddenAt) })}>
      <Column>
        <Text variant="label">{adTitle ?? t('moderation.types.user')}</Text>
        <Text variant="small" written>
          {reason}
        </Text>
      </Column>
      <Row wrap>
        {matches.map(kind => (
          <Badge key={kind} tone="danger" label={t(`moderation.evidence.matches.${kind}`)} />
        ))}
      </Row>
    </EvidenceBox>
  );
}

/** What an automatic check found. */
export function FlagEvidence({ report, owner }: { report: FiledReport; owner: PublicUser | null }) {
  const { t } = useWords();
  const { twin, twinUser, evidence } = report;
  const { photos = [], ads = [], hiddenItem, excerpt } = evidence;
  return (
    <>
      {photos.length > 0 && <PhotoComparison photos={photos} />}
      {hiddenItem && <HiddenItem {...hiddenItem} />}
      {twin && (
        <EvidenceBox title={t('moderation.twin')}>
          <AdLink {...twin} />
        </EvidenceBox>
      )}
      {twinUser && (
        <EvidenceBox title={t('moderation.evidence.otherUser')}>
          <UserLink user={twinUser} />
        </EvidenceBox>
      )}
      {!!excerpt && (
        <EvidenceBox title={t('moderation.evidence.excerpt')}>
          <Text variant="small" written selectable>
            {excerpt}
          </Text>
        </EvidenceBox>
      )}
      {ads.length > 0 && (
        <EvidenceBox title={t('moderation.evidence.cheapAds')}>
          {ads.map(ad => (
            <AdLink key={ad.id} ad={ad} seller={owner} />
          ))}
        </EvidenceBox>
      )}
    </>
  );
}
