import type { CaseFile } from '@sikka/contract/moderation';
import { Avatar, Card, ListRow, RowGroup, Section, Tap } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { TargetContent } from './TargetContent';
import { TargetHeading } from './TargetHeading';

/** The target as it is now, with the ways to its own screen and to its owner's case. */
export function TargetNow({ file }: { file: CaseFile }) {
  const { t, format } = useWords();
  const stack = useStack();
  const { targetId, ad, content, owner, reviewedSeller } = file;
  const profile = reviewedSeller ?? owner;

  function open() {
    if (ad) stack.push('Ad', { id: ad.id });
    else if (profile) stack.push('Seller', { id: profile.id });
  }

  return (
    <Section title={t('moderation.now')}>
      <Card gap="md">
        <Tap
          wide
          role="link"
          label={t(ad ? 'moderation.openAd' : 'seller.view')}
          accessibilityHint={ad ? format.title(ad) : profile?.displayName}
          disabled={!content}
          onPress={open}
        >
          <TargetHeading {...file} />
        </Tap>
        {content && <TargetContent content={content} />}
      </Card>
      {owner && owner.id !== targetId && (
        <RowGroup>
          <ListRow
            leading={<Avatar user={owner} size={36} />}
            label={owner.displayName}
            detail={t('moderation.ownersCase')}
            onPress={() => stack.push('Case', { targetType: 'user', targetId: owner.id })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
