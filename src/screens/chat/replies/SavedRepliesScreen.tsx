import { savedReplyLimits } from '@sikka/contract/savedReplies';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Footer,
  FormText,
  Header,
  IconButton,
  Loaded,
  Page,
  Screen,
  Skeleton,
} from '../../../components/ui';
import { useUser } from '../../../hooks/store';
import { useLatestDefaults } from '../../../hooks/useLatestDefaults';
import { useLeaveOnceSaved } from '../../../hooks/useLeaveOnceSaved';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';
import { chatApi } from '../../../store/api/chat';
import { TOUCH_TARGET } from '../../../theme';
import { ChatInvitation } from '../ChatInvitation';
import { useSavedReplies } from './useSavedReplies';

function RepliesForm({ savedTexts }: { savedTexts: string[] }) {
  const { t } = useWords();
  const toast = useToast();
  const [setSavedReplies, { isLoading, isSuccess }] = chatApi.useSetSavedRepliesMutation();
  const savedValues = { replies: savedTexts.map(text => ({ text })) };
  const form = useForm({ defaultValues: savedValues });
  const { control, handleSubmit, formState } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'replies' });

  useLatestDefaults(form, savedValues);
  useLeaveOnceSaved({ isDirty: formState.isDirty, isSaved: isSuccess });

  const saveReplies = handleSubmit(({ replies }) => {
    const texts = replies.map(({ text }) => text.trim()).filter(Boolean);
    return setSavedReplies({ texts }).unwrap().catch(toast.error);
  });

  return (
    <>
      <Page>
        {fields.map(({ id }, index) => (
          <FormText
            key={id}
            multiline
            control={control}
            name={`replies.${index}.text`}
            label={t('inbox.replyLabel', { number: index + 1 })}
            maxLength={savedReplyLimits.length}
            style={styles.input}
            suffix={
              <IconButton
                look="plain"
                icon="trash-can-outline"
                color="muted"
                label={t('inbox.removeReply', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
        ))}
        {fields.length < savedReplyLimits.count && (
          <Button
            look="tinted"
            icon="plus"
            label={t('inbox.addReply')}
            onPress={() => append({ text: '' })}
          />
        )}
      </Page>
      <Footer>
        <Button label={t('common.save')} busy={isLoading} onPress={saveReplies} />
      </Footer>
    </>
  );
}

const RepliesEditor = () => (
  <Loaded query={useSavedReplies()} skeleton={<Skeleton inset heights={[80, 80, 80]} />}>
    {texts => <RepliesForm savedTexts={texts} />}
  </Loaded>
);

export function SavedRepliesScreen() {
  const { t } = useWords();
  const user = useUser();
  return (
    <Screen header={<Header title={t('inbox.savedReplies')} />}>
      {user ? <RepliesEditor /> : <ChatInvitation />}
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: TOUCH_TARGET } });
