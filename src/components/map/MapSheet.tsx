import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Notice, Sheet } from '../ui';
import type { PinMapProps } from '../../device/types';
import { useDevice } from '../../hooks/useServices';
import { useWords } from '../../i18n/format';
import { space, useTheme } from '../../theme';

interface Props extends Pick<PinMapProps, 'center' | 'pin' | 'onPin'> {
  title: string;
  safetyTip?: string;
  onClose(): void;
}

export function MapSheet({
  title,
  safetyTip,
  onClose,
  children,
  ...map
}: PropsWithChildren<Props>) {
  const { t } = useWords();
  const { dark } = useTheme();
  const { PinMap } = useDevice();
  return (
    <Sheet tall title={title} onClose={onClose}>
      <Column grow gap="md" style={styles.body}>
        {!!safetyTip && <Notice icon="shield-check-outline" text={safetyTip} />}
        <Card flush grow>
          <PinMap {...map} label={t('chat.map')} dark={dark} style={StyleSheet.absoluteFill} />
        </Card>
        {children}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { padding: space.page, paddingTop: space.xs } });
