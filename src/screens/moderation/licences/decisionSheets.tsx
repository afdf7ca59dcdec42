import { zodResolver } from '@hookform/resolvers/zod';
import { approvalFields, type PendingLicence } from '@sikka/contract/licences';
import { decisionFields } from '@sikka/contract/moderation';
import { NOTE_LENGTH } from '@sikka/contract/reports';
import { useForm } from 'react-hook-form';
import { Button, Chip, FormText, Row, Sheet, Text } from '../../../components/ui';
import { useAskToDiscard } from '../../../hooks/useAskToDiscard';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';
import { shopsApi } from '../../../store/api/shops';

const commonReasons = ['unreadable', 'otherName', 'expired', 'otherActivity'] as const;

interface Props {
  licence: PendingLicence;
  onClose(): void;
}

export function ApprovalSheet({ licence: { id, trader }, onClose }: Props) {
  const { t } = useWords();
  const toast = useToast();
  const [approveLicence, { isLoading }] = shopsApi.useApproveLicenceMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(approvalFields.pick({ expiresOn: true })),
    defaultValues: { expiresOn: '' },
  });

  const submitApproval = handleSubmit(async ({ expiresOn }) => {
    await approveLicence({ id, expiresOn, displayName: trader.displayName }).unwrap();
    toast.show(t('licence.queue.approved'));
    onClose();
  });

  return (
    <Sheet title={t('licence.queue.approveTitle')} onClose={onClose}>
      <Text variant="small" color="muted">
        {t('licence.queue.approveIntro', { name: trader.displayName })}
      </Text>
      <FormText
        latin
        control={control}
        name="expiresOn"
        label={t('licence.queue.expiresOn')}
        placeholder="DD/MM/YYYY"
        keyboardType="numbers-and-punctuation"
      />
      <Button
        label={t('licence.queue.approveTitle')}
        busy={isLoading}
        onPress={() => submitApproval().catch(toast.error)}
      />
    </Sheet>
  );
}

export function RejectionSheet({ licence: { id, trader, traderLanguage }, onClose }: Props) {
  const { t } = useWords();
  const toast = useToast();
  const askToDiscard = useAskToDiscard();
  const [rejectLicence, { isLoading }] = shopsApi.useRejectLicenceMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(decisionFields),
    defaultValues: { reason: '' },
  });
  const { isDirty } = formState;

  const submitRejection = handleSubmit(async ({ reason }) => {
    await rejectLicence({ id, reason }).unwrap();
    toast.show(t('licence.queue.rejected'));
    onClose();
  });

  async function closeSheet() {
    if (!isDirty || (await askToDiscard())) onClose();
  }

  return (
    <Sheet title={t('licence.queue.rejectTitle')} onClose={closeSheet}>
      <Row wrap>
        {commonReasons.map(name => (
          <Chip
            key={name}
            label={t(`licence.reasons.${name}.label`)}
            onPress={() =>
              reset({ reason: t(`licence.reasons.${name}.text`, { lng: traderLanguage }) })
            }
          />
        ))}
      </Row>
      <FormText
        multiline
        control={control}
        name="reason"
        label={t('moderation.reason')}
        hint={t('moderation.ownerReads', { name: trader.displayName })}
        maxLength={NOTE_LENGTH}
      />
      <Button
        look="danger"
        label={t('licence.queue.rejectTitle')}
        busy={isLoading}
        onPress={() => submitRejection().catch(toast.error)}
      />
    </Sheet>
  );
}
