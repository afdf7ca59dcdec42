import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/format';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon?: IconName;
  detail?: string;
  destructive?: boolean;
  /** Ticks the item that is in force, in a menu of alternatives. */
  current?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

export const MenuSheet = ({ title, items, onClose }: Props) => (
  <Sheet title={title} onClose={onClose}>
    <View>
      {items.map(({ current, onPress, ...row }) => (
        <ListRow
          key={row.label}
          {...row}
          role={current === undefined ? 'button' : 'radio'}
          aria-checked={current}
          trailing={current ? <Icon name="check" color="accent" /> : null}
          style={styles.row}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </View>
  </Sheet>
);

/** The three dots that open a menu. */
export function MenuButton({
  title,
  items,
  ...button
}: Omit<Props, 'onClose'> & Partial<ComponentProps<typeof IconButton>>) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setOpen(true)}
        {...button}
      />
      {open && <MenuSheet title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
