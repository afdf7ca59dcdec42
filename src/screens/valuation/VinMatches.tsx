import { EmptyState, ListRow, Loaded, RowGroup, Skeleton } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { vinApi } from '../../store/api/vin';
import { useCarTitle } from '../sell/car/useCarTitle';
import type { CarAnswers } from './answers';

interface Props {
  vin: string;
  onAnswer(answers: CarAnswers): void;
}

/** The car that `vin` decodes to, or each model that may fit. */
export function VinMatches({ vin, onAnswer }: Props) {
  const { t } = useWords();
  const formatTitle = useCarTitle();
  return (
    <Loaded query={vinApi.useVinLookupQuery({ vin })} skeleton={<Skeleton heights={[64]} />}>
      {({ makeName, modelName, trimName, year, candidates }) => {
        const models = candidates ?? (makeName ? [{ makeName, modelName }] : []);
        if (models.length === 0) {
          return (
            <EmptyState
              icon="barcode-off"
              title={t('valuation.unknownVin')}
              text={t('valuation.unknownVinHint')}
            />
          );
        }
        return (
          <RowGroup>
            {models.map(names => (
              <ListRow
                key={`${names.makeName} ${names.modelName}`}
                icon="barcode"
                label={formatTitle({ ...names, trimName, year })}
                detail={t('valuation.fromVin')}
                onPress={() => onAnswer({ ...names, trimName, year, vin })}
              />
            ))}
          </RowGroup>
        );
      }}
    </Loaded>
  );
}
