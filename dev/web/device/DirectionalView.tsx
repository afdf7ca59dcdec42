import { View } from 'react-native';
import type { DirectionalViewProps } from '../../../src/device/types';

/** react-native-web resolves `start` and `end` styles by its `dir` prop, not by `direction`. */
export const DirectionalView = ({ direction, ...props }: DirectionalViewProps) => (
  <View {...{ dir: direction }} {...props} />
);
