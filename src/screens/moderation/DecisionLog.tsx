import type { Decision } from '@sikka/contract/moderation';
import { Card, Column, IconDisc, Row, Section, Text } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';

const marks = {
  hide: { name: 'eye-off-outline', tone: 'danger' },
  dismiss: { name: 'flag-off-outline', tone: 'neutral' },
  restore: { name: 'restore', tone: 'good' },
} as const;

/** Who decided what, when and why, newest first. */
export function DecisionLog({ decisions }: { decisions: Decision[] }) {
  const { t, format } = useWords();
  return (
    <Section title={t('moderation.decisions')}>
      <Card gap="lg">
        {decisions.map(({ verdict, reason, moderatorName, createdAt }, index) => (
          <Row key={index} accessible gap="md" align="flex-start">
            <IconDisc {...marks[verdict]} />
            <Column grow>
              <Text variant="label">
                {dotted(t(`moderation.done.${verdict}`), moderatorName ?? t('chat.deletedUser'))}
              </Text>
              <Text variant="caption" color="muted">
                {dotted(format.date(createdAt), format.clock(createdAt))}
              </Text>
              <Text variant="small" written>
                {reason}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
