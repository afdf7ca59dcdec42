import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

const Separator = () => <View style={styles.separator} />;

export const ReviewList = <Item,>(props: FlashListProps<Item>) => (
  <FlashList
    ItemSeparatorComponent={Separator}
    contentContainerStyle={styles.content}
    maintainVisibleContentPosition={{ disabled: true }}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.page, paddingVertical: space.md },
  separator: { height: space.sm },
});
