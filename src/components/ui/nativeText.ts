import type { TextProps } from 'react-native';

/** React Native 0.81 translates `aria-hidden` to native props on View, but not on Text. */
export const HIDDEN_TEXT_PROPS: TextProps = {
  'aria-hidden': true,
  accessible: false,
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no',
};
