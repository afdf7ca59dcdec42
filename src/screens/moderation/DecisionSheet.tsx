import { zodResolver } from '@hookform/resolvers/zod';
import { decisionFields, type CaseFile, type Verdict } from '@sikka/contract/moderation';
import { NOTE_LENGTH } from '@sikka/contract/reports';
import { useForm } from 'react-hook-form';
import { Button, Chip, FormText, Row, Sheet, Text } from '../../components/ui';
import { useAskToDiscard } from '../../hooks/useAskToDiscard';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import type { RequestError } from '../../services/requestError';
import { moderationApi } from '../../store/api/moderation';

const usualReasons = {
  hide: ['scam', 'misleading', 'notTheirs', 'offensive', 'spam'],
  dismiss: ['withinTerms', 'corrected'],
  restore: ['corrected', 'mistake'],
} as const;

function getWordingKeys({ targetType, ownerDeletedAt, ownerHidden }: CaseFile, verdict: Verdict) {
  const done = `moderation.done.${verdict}` as const;
  if (verdict === 'dismiss') {
    return { title: 'moderation.dismissReports', effect: 'dismiss', done } as const;
  }
  if (ownerDeletedAt) {
    return {
      title: `moderation.banVerdicts.${verdict}`,
      effect: `${verdict}Mailbox`,
      done: `moderation.done.${verdict}Mailbox`,
    } as const;
  }
  const title = `moderation.${verdict}.${targetType}` as const;
  if (targetType === 'user') return { title, effect: `${verdict}User`, done } as const;
  if (targetType === 'reviewBurst') return { title, effect: `${verdict}Burst`, done } as const;
  const staysHidden = verdict === 'restore' && ownerHidden;
  return {
    title,
    effect: verdict,
    done: staysHidden ? 'moderation.errors.ownerHidden' : done,
  } as const;
}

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
  const ownerIsTold = verdict !== 'dismiss' && owner !== null;
  const lng = ownerIsTold ? file.ownerLanguage : format.language;
  const keys = getWordingKeys(file, verdict);
  const title = t(keys.title);

  const send = handleSubmit(async ({ reason }) => {
    const { error } = await decide({ targetType, targetId, verdict, reason });
    if (error) toast.error(error);
    else toast.show(t(keys.done));
    // After a conflict the case has been reloaded, and this decision no longer applies.
    if (!error || (error as RequestError).status === 409) onClose();
  });

  return (
    <Sheet title={title} onClose={async () => (!isDirty || (await askToDiscard())) && onClose()}>
      <Text variant="small" color="muted">
        {t(`moderation.effects.${keys.effect}`)}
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
            ? t(targetType === 'reviewBurst' ? 'moderation.authorsRead' : 'moderation.ownerReads', {
                name: owner.displayName,
              })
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
