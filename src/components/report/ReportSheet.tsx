import { zodResolver } from '@hookform/resolvers/zod';
import {
  COPIED_MESSAGES,
  NOTE_LENGTH,
  reportFields,
  reportReason,
  type NewReport,
  type ReportReason,
} from '@sikka/contract/reports';
import { useForm, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAskToDiscard } from '../../hooks/useAskToDiscard';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { moderationApi } from '../../store/api/moderation';
import { TOUCH_TARGET } from '../../theme';
import { Button, Column, Field, FormText, Icon, ListRow, Sheet, useFormField } from '../ui';

type Answers = Pick<NewReport, 'reason' | 'note'>;

const reasonsFor: Record<NewReport['targetType'], ReportReason[]> = {
  ad: reportReason.options,
  review: ['misleading', 'offensive', 'spam', 'other'],
  reply: ['misleading', 'offensive', 'spam', 'other'],
  user: ['scam', 'offensive', 'misleading', 'spam', 'other'],
};

function Reasons({ control, offered }: { control: Control<Answers>; offered: ReportReason[] }) {
  const { t } = useWords();
  const { value, onChange, error } = useFormField({ control, name: 'reason' });
  return (
    <Field label={t('report.why')} error={error}>
      <Column role="radiogroup" aria-label={t('report.why')}>
        {offered.map(reason => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === value}
            label={t(`report.reasons.${reason}`)}
            leading={
              <Icon
                name={reason === value ? 'radiobox-marked' : 'radiobox-blank'}
                size={22}
                color={reason === value ? 'accent' : 'muted'}
              />
            }
            trailing={null}
            style={styles.reason}
            onPress={() => onChange(reason)}
          />
        ))}
      </Column>
    </Field>
  );
}

interface Props {
  about: Omit<NewReport, keyof Answers>;
  onClose(): void;
}

export function ReportSheet({ about, onClose }: Props) {
  const { t } = useWords();
  const toast = useToast();
  const askToDiscard = useAskToDiscard();
  const [report, { isLoading }] = moderationApi.useReportMutation();
  const { control, handleSubmit, getValues } = useForm({ resolver: zodResolver(reportFields) });

  const send = handleSubmit(async answers => {
    await report({ ...about, ...answers }).unwrap();
    toast.show(t('report.sent'));
    onClose();
  });

  return (
    <Sheet
      title={t(`report.title.${about.targetType}`)}
      onClose={async () => (!getValues('note') || (await askToDiscard())) && onClose()}
    >
      <Reasons control={control} offered={reasonsFor[about.targetType]} />
      <FormText
        control={control}
        name="note"
        label={t('report.note')}
        hint={
          about.conversationId
            ? t('report.chatHint', { limit: COPIED_MESSAGES })
            : t('report.privateHint')
        }
        multiline
        maxLength={NOTE_LENGTH}
        style={styles.note}
      />
      <Button label={t('report.send')} busy={isLoading} onPress={() => send().catch(toast.error)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, paddingVertical: 0 },
  note: { minHeight: 80 },
});
