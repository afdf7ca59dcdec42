import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Header, Screen } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { PickFileStep } from './PickFileStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { useBatchImport } from './useBatchImport';
import { useSheetPreview } from './useSheetPreview';

function ImportSteps() {
  const previewState = useSheetPreview();
  const { progress, startImport, resumeImport } = useBatchImport();
  const { sheet } = previewState;

  function renderStep() {
    if (!sheet) return <PickFileStep key="pickFile" {...previewState} />;
    if (!progress) {
      return <ReviewStep key={sheet.key} {...previewState} sheet={sheet} onImport={startImport} />;
    }
    if (progress.pendingBatches.length > 0) {
      return (
        <ProgressStep
          key="progress"
          fileName={sheet.file.name}
          progress={progress}
          onRetry={resumeImport}
        />
      );
    }
    return <ResultStep key="result" sheet={sheet} results={progress.results} />;
  }

  const step = renderStep();
  return <DoubleTapGuard step={String(step.key)}>{step}</DoubleTapGuard>;
}

export function ImportStockScreen() {
  const { t } = useWords();
  if (useUser()) return <ImportSteps />;
  return (
    <Screen header={<Header title={t('stock.title')} />}>
      <SignInPrompt icon="table-arrow-up" title={t('sell.guestTitle')} text={t('stock.intro')} />
    </Screen>
  );
}
