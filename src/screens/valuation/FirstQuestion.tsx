import type { AdKind } from '@sikka/contract/adFields';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KindSwitch } from '../../components/search/KindSwitch';
import { space } from '../../theme';
import { useSubmitAnswers } from './answers';
import { MakeQuestion } from './MakeQuestion';
import { PlateQuestion } from './PlateQuestion';

export function FirstQuestion({ initialKind }: { initialKind: AdKind }) {
  const [kind, setKind] = useState(initialKind);
  const submitAnswers = useSubmitAnswers();
  const Question = kind === 'car' ? MakeQuestion : PlateQuestion;
  return (
    <>
      <View style={styles.kindSwitch}>
        <KindSwitch value={kind} onChange={setKind} />
      </View>
      <Question onAnswer={submitAnswers} />
    </>
  );
}

const styles = StyleSheet.create({
  kindSwitch: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
