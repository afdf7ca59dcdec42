import { FormProvider } from 'react-hook-form';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Screen } from '../../../components/ui';
import { LivePlate } from '../plate/LivePlate';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { QueueHeader } from './QueueHeader';
import { FaultContext } from './StepPage';
import { useEditor, type EditorOptions } from './useEditor';

export function AdEditor(options: EditorOptions) {
  const { kind, queue } = options;
  const editor = useEditor(options);
  const header = queue ? (
    <QueueHeader editor={editor} queue={queue} />
  ) : (
    <EditorHeader {...editor} />
  );
  const { Content } = editor.step;
  return (
    <FormProvider {...editor.form}>
      <DoubleTapGuard step={editor.step.name}>
        <Screen header={header} footer={<EditorFooter {...editor} />}>
          {kind === 'plate' && <LivePlate />}
          <FaultContext value={editor.fault}>
            <Content {...editor.stepProps} />
          </FaultContext>
        </Screen>
      </DoubleTapGuard>
    </FormProvider>
  );
}
