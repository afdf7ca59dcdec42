import { StyleSheet, View } from 'react-native';
import {
  Chip,
  Header,
  Icon,
  IconButton,
  ProgressBar,
  Segmented,
  Strip,
  Text,
} from '../../../components/ui';
import { useOnline } from '../../../hooks/store';
import { useBackButton } from '../../../hooks/useBackButton';
import { useGoBack } from '../../../hooks/useGoBack';
import { dotted, useWords } from '../../../i18n/format';
import { canAutosave, getBlocker, needsSave, type AdEdit } from '../../../store/adEdit';
import { space, useIsNarrow } from '../../../theme';
import type { StepName } from './step';
import type { Editor } from './useEditor';

const ROOM_FOR_WORDS = 375;
const FULL_TITLE_BREAKPOINT = 340;

const statusIcons = {
  saving: 'cloud-sync-outline',
  saved: 'cloud-check-outline',
  local: 'cloud-off-outline',
} as const;

function getDraftStatus(edit: AdEdit, isOnline: boolean) {
  if (getBlocker(edit) || (needsSave(edit) && (edit.error || !isOnline))) return 'local';
  if (canAutosave(edit)) return 'saving';
  return edit.adId && !needsSave(edit) ? 'saved' : undefined;
}

function DraftStatus({ edit }: { edit: AdEdit }) {
  const { t } = useWords();
  const isNarrow = useIsNarrow(ROOM_FOR_WORDS);
  const status = getDraftStatus(edit, useOnline());
  if (!status) return null;
  const label = t(`sell.status.${status}`);
  const color = status === 'local' ? 'warning' : 'muted';
  return isNarrow ? (
    <View accessible role="img" aria-label={label}>
      <Icon name={statusIcons[status]} color={color} />
    </View>
  ) : (
    <Text variant="caption" color={color}>
      {label}
    </Text>
  );
}

export function EditorHeader({ edit, isDraft, steps, step, index, stepProps, goTo }: Editor) {
  const { t, format } = useWords();
  const leave = useGoBack();
  const isNarrow = useIsNarrow(FULL_TITLE_BREAKPOINT);
  const { kind, ad } = stepProps;
  const names = steps.map(({ name }) => name);
  const questions = names.filter(name => name !== 'preview');
  const previewing = step.name === 'preview';
  const count = t('sell.stepOf', { position: index + 1, total: questions.length });
  const stepBack = isDraft && index > 0 ? () => goTo(index - 1) : undefined;
  useBackButton(stepBack);

  const labelOf = (name: StepName) => t(`sell.steps.${name}`);
  const open = (name: StepName) => goTo(names.indexOf(name));

  function getDraftTitles() {
    const stepLabel = labelOf(step.name);
    if (previewing) return { title: stepLabel, subtitle: t('sell.previewIntro') };
    if (isNarrow) return { title: stepLabel, subtitle: count };
    return { title: t(`sell.title.${kind}`), subtitle: dotted(count, stepLabel) };
  }

  function stepBar() {
    if (!isDraft) {
      return (
        <Segmented
          label={t('sell.editTitle')}
          options={names}
          labelOf={labelOf}
          value={step.name}
          onChange={open}
        />
      );
    }
    if (!previewing) return <ProgressBar label={count} fraction={(index + 1) / questions.length} />;
    return (
      <Strip>
        {questions.map(name => (
          <Chip
            key={name}
            icon={isNarrow ? undefined : 'pencil-outline'}
            label={labelOf(name)}
            onPress={() => open(name)}
            style={styles.jump}
          />
        ))}
      </Strip>
    );
  }

  return (
    <>
      {isDraft ? (
        <Header
          {...getDraftTitles()}

          back={stepBack}
        >
          <DraftStatus edit={edit} />
          {stepBack && <IconButton icon="close" label={t('sell.saveAndClose')} onPress={leave} />}
        </Header>
      ) : (
        <Header title={t('sell.editTitle')} subtitle={ad && format.title(ad)} />
      )}
      {steps.length > 1 && <View style={styles.steps}>{stepBar()}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: space.page, paddingBottom: space.md },
  jump: { gap: space.xs, paddingHorizontal: space.md },
});
