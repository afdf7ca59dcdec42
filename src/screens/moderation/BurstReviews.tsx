import type { CaseFile } from '@sikka/contract/moderation';
import { Card, Column, Icon, Row, Section, Tap, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { TargetContent } from './TargetContent';

/** The reviews that one decision settles. Each also opens its own case. */
export function BurstReviews({ reviews }: Pick<CaseFile, 'reviews'>) {
  const { t, format } = useWords();
  const stack = useStack();
  return (
    <Section title={t('moderation.types.reviewBurst')}>
      <Card gap="lg">
        {reviews.map(({ id, author, ...content }) => (
          <Tap
            key={id}
            wide
            role="link"
            label={t('moderation.by', { name: author.displayName })}
            onPress={() => stack.push('Case', { targetType: 'review', targetId: id })}
          >
            <Row>
              <Column grow>
                <Text variant="label">{author.displayName}</Text>
                <Text variant="caption" color="muted">
                  {t('moderation.joined', { time: format.ago(author.createdAt) })}
                </Text>
                <TargetContent content={content} />
              </Column>
              <Icon name="chevron-right" color="muted" />
            </Row>
          </Tap>
        ))}
      </Card>
    </Section>
  );
}
