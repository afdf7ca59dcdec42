import { Chip, Field, Row } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { useAdForm } from '../adForm';
import { isSameModel } from './autofill';
import type { Autofill } from './useAutofill';
import { useCarTitle } from './useCarTitle';

/** The models that may fit the VIN, to choose from with one tap. */
export function ModelCandidates({ lookup: { candidates }, selectModel }: Autofill) {
  const { t } = useWords();
  const formatTitle = useCarTitle();
  const values = useAdForm().watch();
  if (!candidates) return null;
  return (
    <Field label={t('sell.candidates.label')} hint={t('sell.candidates.hint')}>
      <Row wrap role="radiogroup" aria-label={t('sell.candidates.label')}>
        {candidates.map(candidate => (
          <Chip
            key={`${candidate.makeName} ${candidate.modelName}`}
            role="radio"
            label={formatTitle(candidate)}
            selected={isSameModel(candidate, values)}
            onPress={() => selectModel(candidate)}
          />
        ))}
      </Row>
    </Field>
  );
}
