import type { AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { FormProvider } from 'react-hook-form';
import { Screen } from '../../../components/ui';
import { LivePlate } from '../plate/LivePlate';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { FaultContext } from './StepPage';
import { useEditor } from './useEditor';

export function AdEditor({ kind, opened }: { kind: AdKind; opened: Ad | undefined }) {
  const editor = useEditor(kind, opened);
  const { Content } = editor.step;
  return (
    <FormProvider {...editor.form}>
      <Screen header={<EditorHeader {...editor} />} footer={<EditorFooter {...editor} />}>
        {kind === 'plate' && <LivePlate />}
        <FaultContext value={editor.fault}>
          <Content {...editor.stepProps} />
        </FaultContext>
      </Screen>
    </FormProvider>
  );
}
