import { zodResolver } from '@hookform/resolvers/zod';
import { decisionFields, type CaseFile, type Verdict } from '@sikka/contract/moderation';
import { NOTE_LENGTH } from '@sikka/contract/reports';
import { useForm } from 'react-hook-form';
import { Button, Chip, FormText, Row, Sheet, Text } from '../../components/ui';
import { useAskToDiscard } from '../../hooks/useAskToDiscard';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { moderationApi } from '../../store/api/moderation';

const usualReasons = {
  hide: ['scam', 'misleading', 'notTheirs', 'offensive', 'spam'],
  dismiss: ['withinTerms', 'corrected'],
  restore: ['corrected', 'mistake'],
} as const;

interface Props {
  file: CaseFile;
  verdict: Verdict;
  onClose(): void;
}

/** Says what a decision will do, and takes its reason. */
export function DecisionSheet({ file, verdict, onClose }: Props) {
  const { t, format } = useWords();
  const toast = useToast();
  const askToDiscard = useAskToDiscard();
  const [decide, { isLoading }] = moderationApi.useDecideMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(decisionFields),
    defaultValues: { reason: '' },
  });
  const { isDirty } = formState;
  const { targetType, targetId, owner } = file;
  const ownerIsTold = verdict !== 'dismiss';
  const lng = ownerIsTold ? file.ownerLanguage : format.language;
  const title = t(
    ownerIsTold ? `moderation.${verdict}.${targetType}` : 'moderation.dismissReports',
  );
  const effect = ownerIsTold && targetType === 'user' ? (`${verdict}User` as const) : verdict;

  const send = handleSubmit(async ({ reason }) => {
    await decide({ targetType, targetId, verdict, reason }).unwrap();
    toast.show(t(`moderation.done.${verdict}`));
    onClose();
  });

  return (
    <Sheet title={title} onClose={async () => (!isDirty || (await askToDiscard())) && onClose()}>
      <Text variant="small" color="muted">
        {t(`moderation.effects.${effect}`)}
      </Text>
      <Row wrap>
        {usualReasons[verdict]
          .filter(usual => usual !== 'notTheirs' || targetType === 'ad')
          .map(usual => (
            <Chip
              key={usual}
              label={t(`moderation.usual.${usual}.label`)}
              onPress={() => reset({ reason: t(`moderation.usual.${usual}.reason`, { lng }) })}
            />
          ))}
      </Row>
      <FormText
        control={control}
        name="reason"
        label={t('moderation.reason')}
        hint={
          ownerIsTold
            ? t('moderation.ownerReads', { name: owner.displayName })
            : t('moderation.moderatorsRead')
        }
        multiline
        maxLength={NOTE_LENGTH}
      />
      <Button
        look={verdict === 'hide' ? 'danger' : 'filled'}
        label={title}
        busy={isLoading}
        onPress={() => send().catch(toast.error)}
      />
    </Sheet>
  );
}
