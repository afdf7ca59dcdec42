import { cleanVin, vin as vinRule, VIN_LENGTH } from '@sikka/contract/vin';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { Button, Notice, TextField } from '../../../components/ui';
import { leftToRight, useWords } from '../../../i18n/format';
import { problemText } from '../../../i18n/wording';
import { fonts, useIsNarrow } from '../../../theme';
import { OwnerNotices } from '../../ad/OwnerNotices';
import { useAdForm } from '../adForm';
import type { StepProps } from '../editor/step';
import { StepPage } from '../editor/StepPage';
import { findVin } from './findVin';
import { LookupNotice } from './LookupNotice';
import { ModelCandidates } from './ModelCandidates';
import { OwnAdNotice } from './OwnAdNotice';
import { useCarTitle } from './useCarTitle';
import { VinScanner } from './VinScanner';

// Latin keys with no suggestions, whatever language the phone's keyboard is in.
const LATIN_KEYS = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

export function VinStep(props: StepProps) {
  const { ad, autofill } = props;
  const { t } = useWords();
  const formatTitle = useCarTitle();
  const isNarrow = useIsNarrow();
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
        // The whole VIN must stay visible, so that the seller can check it.
        suffix={!isNarrow && leftToRight(`${vin.length} / ${VIN_LENGTH}`)}
        maxFontSizeMultiplier={1.2}
        error={error()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={LATIN_KEYS}
        style={!!vin && styles.vin}
        value={vin}
        onChangeText={typed => field.onChange(findVin(typed) ?? cleanVin(typed))}
      />
      {(camera === 'refused' || camera === 'noCamera') && vin.length < VIN_LENGTH && (
        <Notice tone="warning" icon="camera-off-outline" text={t(`sell.scanFailed.${camera}`)} />
      )}
      {autofill.lookupStatus === 'failed' && <LookupNotice status="failed" />}
      {!!autofill.lookup.makeName && (
        <Notice
          tone="good"
          icon="check-circle-outline"
          title={formatTitle(autofill.lookup)}
          text={t('sell.vinFound')}
        />
      )}
      <OwnAdNotice {...props} />
      <ModelCandidates {...autofill} />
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
