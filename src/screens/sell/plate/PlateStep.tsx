import { cleanPlateText, plateNumber } from '@sikka/contract/plates';
import { StyleSheet } from 'react-native';
import { PatternTags } from '../../../components/ad/PatternTags';
import { PlateRarity } from '../../../components/ad/PlateRarity';
import { FormText, Row, RowGroup, ToggleRow } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { OwnerNotices } from '../../ad/OwnerNotices';
import { useAdForm } from '../adForm';
import type { StepProps } from '../editor/step';
import { Anchor, StepPage } from '../editor/StepPage';
import { AdChoice } from '../fields';
import { CodeField } from './CodeField';

export function PlateStep({ ad }: StepProps) {
  const { t } = useWords();
  const { control, setValue, watch } = useAdForm();
  const number = plateNumber.safeParse(watch('number')).data ?? null;
  return (
    <StepPage step="plate">
      <AdChoice name="emirate" />
      <AdChoice name="plateType" />
      <Row gap="md" align="flex-start">
        <Anchor name="code" style={styles.half}>
          <CodeField />
        </Anchor>
        <Anchor name="number" style={styles.half}>
          <FormText
            latin
            control={control}
            name="number"
            label={t('specs.number')}
            inputMode="numeric"
            onChangeText={typed =>
              setValue('number', cleanPlateText(typed), { shouldValidate: true })
            }
          />
        </Anchor>
      </Row>
      {ad && <OwnerNotices ad={ad} />}
      <Row wrap>
        <PatternTags number={number} />
      </Row>
      <RowGroup>
        <ToggleRow
          icon="eye-off-outline"
          label={t('plate.hideCode')}
          detail={t('plate.hideCodeHint')}
          on={!!watch('hideCode')}
          onChange={isOn => setValue('hideCode', isOn)}
        />
      </RowGroup>
      <PlateRarity number={number} />
    </StepPage>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
