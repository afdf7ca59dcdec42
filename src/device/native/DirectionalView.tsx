import { View } from 'react-native';
import type { DirectionalViewProps } from '../types';

export const DirectionalView = ({ direction, style, ...props }: DirectionalViewProps) => (
  <View style={[{ direction }, style]} {...props} />
);
