import { HIDDEN_CODE } from '@sikka/contract/plates';
import { StyleSheet, View } from 'react-native';
import { Plate } from '../../../components/ad/Plate';
import { space } from '../../../theme';
import { useAdForm } from '../adForm';

/** The plate as typed so far, cut to what a plate has room for. It stays above the keyboard. */
export function LivePlate() {
  const { emirate = null, plateType, code, hideCode, number } = useAdForm().watch();
  return (
    <View style={styles.frame}>
      <Plate
        plate={{
          emirate,
          plateType,
          code: hideCode ? HIDDEN_CODE : (code?.slice(0, 2) ?? null),
          number: number?.slice(0, 5) || '- - - -',
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.page, paddingTop: space.sm, paddingBottom: space.md },
});
