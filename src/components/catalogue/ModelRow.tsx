import type { Make, Model } from '@sikka/contract/catalogue';
import { dotted, useWords } from '../../i18n/format';
import { Column, IconDisc, ListRow } from '../ui';
import { CarOutline } from './CarOutline';

const OUTLINE = 60;

interface Props {
  model: Model;
  /** Given where the list mixes makes. */
  make?: Make;
  onPress(): void;
}

export function ModelRow({ model, make, onPress }: Props) {
  const { t, format } = useWords();
  const count = model.generations.length;
  return (
    <ListRow
      label={make ? `${format.name(make)} ${format.name(model)}` : format.name(model)}
      detail={dotted(
        format.label('bodyType', model.bodyType),
        count > 0 ? t('catalogue.generations', { count, number: count }) : t('catalogue.noSpecs'),
      )}
      leading={
        <Column align="center" style={{ width: OUTLINE }}>
          {model.bodyType ? (
            <CarOutline car={model} length={OUTLINE} />
          ) : (
            <IconDisc name="car-multiple" />
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}
