import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Notice, Sheet } from '../../components/ui';
import type { PinMapProps } from '../../device/types';
import { useDevice } from '../../hooks/useServices';
import { useWords } from '../../i18n/format';
import { space, useTheme } from '../../theme';

interface Props extends Pick<PinMapProps, 'center' | 'pin' | 'onPin'> {
  title: string;
  onClose(): void;
}

/** A place is shared in order to meet, so the map always comes with advice on meeting. */
export function MapSheet({ title, onClose, children, ...map }: PropsWithChildren<Props>) {
  const { t } = useWords();
  const { dark } = useTheme();
  const { PinMap } = useDevice();
  return (
    <Sheet tall title={title} onClose={onClose}>
      <Column grow gap="md" style={styles.body}>
        <Notice icon="shield-check-outline" text={t('chat.meetingTip')} />
        <Card flush grow>
          <PinMap {...map} label={t('chat.map')} dark={dark} style={StyleSheet.absoluteFill} />
        </Card>
        {children}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { padding: space.page, paddingTop: space.xs } });
