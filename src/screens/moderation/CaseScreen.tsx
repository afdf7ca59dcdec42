import type { CaseFile, Verdict } from '@sikka/contract/moderation';
import type { Target } from '@sikka/contract/reports';
import { useState } from 'react';
import {
  Button,
  Column,
  Footer,
  Loaded,
  Notice,
  Page,
  Row,
  Section,
  Skeleton,
  Text,
} from '../../components/ui';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { moderationApi } from '../../store/api/moderation';
import { DecisionLog } from './DecisionLog';
import { DecisionSheet } from './DecisionSheet';
import { ModeratorsOnly } from './ModeratorsOnly';
import { ReportCard } from './ReportCard';
import { TargetNow } from './TargetNow';

const looks = { dismiss: 'quiet', hide: 'danger', restore: 'filled' } as const;

function openVerdicts({ hiddenReason, status, content }: CaseFile): Verdict[] {
  if (hiddenReason !== null) return content ? ['restore'] : [];
  const hiding = content ? (['hide'] as const) : [];
  return status === 'open' ? ['dismiss', ...hiding] : [...hiding];
}

function VerdictBar({ file }: { file: CaseFile }) {
  const { t } = useWords();
  const [chosen, choose] = useState<Verdict>();
  const verdicts = openVerdicts(file);
  if (verdicts.length === 0) return null;
  return (
    <Footer>
      <Row>
        {verdicts.map(verdict => (
          <Column key={verdict} grow>
            <Button
              look={looks[verdict]}
              label={t(`moderation.verdicts.${verdict}`)}
              onPress={() => choose(verdict)}
            />
          </Column>
        ))}
      </Row>
      {chosen && <DecisionSheet file={file} verdict={chosen} onClose={() => choose(undefined)} />}
    </Footer>
  );
}

function Case({ targetType, targetId }: Target) {
  const { t } = useWords();
  const query = moderationApi.useCaseFileQuery({ targetType, targetId });
  return (
    <Loaded query={query} skeleton={<Skeleton inset heights={[200, 56, 140]} />}>
      {file => (
        <>
          <Page>
            {!!file.hiddenReason && (
              <Notice
                written
                tone="danger"
                title={t('ad.status.hidden')}
                text={file.hiddenReason}
              />
            )}
            {file.ownerHidden && targetType !== 'user' && (
              <Notice tone="warning" text={t('moderation.errors.ownerHidden')} />
            )}
            <TargetNow file={file} />
            <Section title={t('moderation.reports')}>
              {file.reports.length === 0 && (
                <Text variant="small" color="muted">
                  {t('moderation.unreported')}
                </Text>
              )}
              {file.reports.map(report => (
                <ReportCard key={report.id} report={report} current={file.content} />
              ))}
            </Section>
            {file.decisions.length > 0 && <DecisionLog decisions={file.decisions} />}
          </Page>
          <VerdictBar file={file} />
        </>
      )}
    </Loaded>
  );
}

export const CaseScreen = ({ route }: ScreenProps<'Case'>) => (
  <ModeratorsOnly title={useWords().t('moderation.case')}>
    <Case {...route.params} />
  </ModeratorsOnly>
);
