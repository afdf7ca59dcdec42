import type { AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { FormProvider } from 'react-hook-form';
import { Screen } from '../../../components/ui';
import { LivePlate } from '../plate/LivePlate';
import type { DraftQueue } from './draftQueue';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { QueueHeader } from './QueueHeader';
import { FaultContext } from './StepPage';
import { useEditor } from './useEditor';

interface Props {
  kind: AdKind;
  opened: Ad | undefined;
  queue?: DraftQueue;
}

export function AdEditor({ kind, opened, queue }: Props) {
  const editor = useEditor(kind, opened, queue);
  const header = queue ? (
    <QueueHeader editor={editor} queue={queue} />
  ) : (
    <EditorHeader {...editor} />
  );
  const { Content } = editor.step;
  return (
    <FormProvider {...editor.form}>
      <Screen header={header} footer={<EditorFooter {...editor} />}>
        {kind === 'plate' && <LivePlate />}
        <FaultContext value={editor.fault}>
          <Content {...editor.stepProps} />
        </FaultContext>
      </Screen>
    </FormProvider>
  );
}
