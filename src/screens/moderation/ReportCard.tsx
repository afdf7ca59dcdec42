import type { Content, FiledReport } from '@sikka/contract/moderation';
import type { PropsWithChildren } from 'react';
import { shallowEqual } from 'react-redux';
import { Badge, Card, Column, Row, Tap, Text } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { radius, space, themedStyles } from '../../theme';
import { TargetContent } from './TargetContent';
import { TargetHeading } from './TargetHeading';

const Evidence = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <Column gap="sm" style={useStyles().evidence}>
    <Text variant="caption" weight="semibold" color="muted">
      {title}
    </Text>
    {children}
  </Column>
);

function Twin({ ad, seller }: NonNullable<FiledReport['twin']>) {
  const { t, format } = useWords();
  const stack = useStack();
  return (
    <Tap
      wide
      role="link"
      label={t('moderation.twin')}
      accessibilityHint={dotted(format.title(ad), seller.displayName, format.aed(ad.priceAed))}
      onPress={() => stack.push('Case', { targetType: 'ad', targetId: ad.id })}
    >
      <Evidence title={t('moderation.twin')}>
        <TargetHeading targetType="ad" ad={ad} owner={seller} />
        <Column>
          <Text variant="label">{format.aed(ad.priceAed)}</Text>
          <Text variant="caption" color="muted">
            {dotted(t(`ad.status.${ad.status}`), format.ago(ad.publishedAt))}
          </Text>
        </Column>
      </Evidence>
    </Tap>
  );
}

function AsReported({ copy, current }: { copy: Content | null; current: Content | null }) {
  const { t } = useWords();
  if (copy && !shallowEqual(copy, current)) {
    // Only what differs, so that one changed figure is not lost in a long description.
    const changed: Content = Object.fromEntries(
      Object.entries(copy).filter(([part, was]) => was !== current?.[part as keyof Content]),
    );
    if (changed.text === '') changed.text = t('moderation.noText');
    return (
      <Evidence title={t('moderation.asReported')}>
        {!!changed.title && (
          <Text variant="strong" written>
            {changed.title}
          </Text>
        )}
        <TargetContent content={changed} />
      </Evidence>
    );
  }
  return (
    <Text variant="caption" color="muted">
      {t(copy ? 'moderation.unchanged' : 'moderation.erased')}
    </Text>
  );
}

export function ReportCard({ report, current }: { report: FiledReport; current: Content | null }) {
  const { t, format } = useWords();
  const { reason, reporter, status, note, messages, twin } = report;
  const nobody = t(reason === 'duplicate' ? 'moderation.automatic' : 'chat.deletedUser');
  return (
    <Card gap="md">
      <Row align="flex-start">
        <Column grow>
          <Text variant="strong">{t(`report.reasons.${reason}`)}</Text>
          <Text variant="caption" color="muted">
            {dotted(format.ago(report.createdAt), reporter?.displayName ?? nobody)}
          </Text>
        </Column>
        <Badge
          tone={status === 'open' ? 'warning' : 'neutral'}
          label={t(`moderation.statuses.${status}`)}
        />
      </Row>
      {!!note && (
        <Text variant="small" written selectable>
          {note}
        </Text>
      )}
      {twin && <Twin {...twin} />}
      {messages.length > 0 && (
        <Evidence title={t('moderation.messages')}>
          {messages.map((message, index) => (
            <Text key={index} variant="small" written selectable>
              {message}
            </Text>
          ))}
        </Evidence>
      )}
      <AsReported copy={report.copy} current={current} />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  evidence: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.page },
}));
