import type { AdKind } from '@sikka/contract/adFields';
import { adKinds } from '@sikka/contract/adKinds';
import { useWords } from '../../i18n/format';
import { Segmented } from '../ui';

/** Cars | Plates. */
export function KindSwitch(props: { value: AdKind; onChange(kind: AdKind): void }) {
  const { t } = useWords();
  return (
    <Segmented
      label={t('search.kind')}
      options={adKinds}
      labelOf={kind => t(`common.kinds.${kind}`)}
      {...props}
    />
  );
}
