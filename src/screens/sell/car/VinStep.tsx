import { cleanVin, vin as vinRule, VIN_LENGTH, type VinSpecs } from '@sikka/contract/vin';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { Button, Notice, TextField } from '../../../components/ui';
import { useMakes } from '../../../hooks/useMakes';
import { leftToRight, useWords } from '../../../i18n/format';
import { problemText } from '../../../i18n/wording';
import { fonts } from '../../../theme';
import { OwnerNotices } from '../../ad/OwnerNotices';
import { useAdForm } from '../adForm';
import type { StepProps } from '../editor/step';
import { StepPage } from '../editor/StepPage';
import { findVin } from './findVin';
import { VinScanner } from './VinScanner';

// Latin keys with no suggestions, whatever language the phone's keyboard is in.
const LATIN_KEYS = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

function DecodedCarNotice({ specs }: { specs: VinSpecs }) {
  const { t, format } = useWords();
  const { year = null, makeName = null, modelName = null } = specs;
  const make = useMakes().makes.find(({ name }) => name === makeName);
  const model = make?.models.find(({ name }) => name === modelName);
  const arabicNames = { makeNameAr: make?.nameAr ?? null, modelNameAr: model?.nameAr ?? null };
  if (!makeName) return null;
  return (
    <Notice
      tone="good"
      icon="check-circle-outline"
      title={format.title({ kind: 'car', year, makeName, modelName, ...arabicNames })}
      text={t('sell.vinFound')}
    />
  );
}

export function VinStep({ ad, vinLookup: { specs } }: StepProps) {
  const { t } = useWords();
  const { field } = useController({ control: useAdForm().control, name: 'vin' });
  const [camera, setCamera] = useState<'closed' | 'open' | 'refused' | 'noCamera'>('closed');
  const vin = field.value ?? '';

  function error() {
    const problem = vin ? vinRule.safeParse(vin).error?.issues[0]?.message : undefined;
    if (problem !== 'vinLength') return problem && problemText(problem);
    const count = Math.abs(VIN_LENGTH - vin.length);
    return t(vin.length < VIN_LENGTH ? 'sell.vinShort' : 'sell.vinLong', { by: count });
  }

  return (
    <StepPage step="vin">
      <TextField
        latin
        hideLabel
        label={t('specs.vin')}
        placeholder={t('sell.vinPlaceholder')}
        suffix={leftToRight(`${vin.length} / ${VIN_LENGTH}`)}
        error={error()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={LATIN_KEYS}
        style={!!vin && styles.vin}
        value={vin}
        onChangeText={typed => field.onChange(findVin(typed) ?? cleanVin(typed))}
      />
      {(camera === 'refused' || camera === 'noCamera') && (
        <Notice tone="warning" icon="camera-off-outline" text={t(`sell.scanFailed.${camera}`)} />
      )}
      <DecodedCarNotice specs={specs} />
      {ad && <OwnerNotices ad={ad} />}
      <Button
        look="tinted"
        icon="barcode-scan"
        label={t('sell.scan')}
        onPress={() => setCamera('open')}
      />
      {camera === 'open' && (
        <VinScanner
          onVin={field.onChange}
          onUnavailable={setCamera}
          onClose={() => setCamera('closed')}
        />
      )}
    </StepPage>
  );
}

const styles = StyleSheet.create({ vin: { fontFamily: fonts.medium, letterSpacing: 0.5 } });
