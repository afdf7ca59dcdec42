import type { TextProps } from 'react-native';

/** React Native 0.81 translates `aria-hidden` to native props on View, but not on Text. */
export const HIDDEN_TEXT_PROPS: TextProps = {
  'aria-hidden': true,
  accessible: false,
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no',
};

const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_MARK = '\u200E';
const LATIN_FIRST_LINE_START = /^(?=[^\u0621-\u06D3\n]*[A-Za-z])/gm;
const ARABIC_FIRST_LINE_START = /^(?=[^A-Za-z\n]*[\u0621-\u06D3])/gm;

/**
 * Android ignores `writingDirection` and takes each paragraph's direction from its first letter,
 * which reorders "BMW X5 للبيع". This prefixes a direction mark where that letter would mislead.
 */
export const addDirectionMarks = (text: string, isRtl: boolean) =>
  isRtl
    ? text.replace(LATIN_FIRST_LINE_START, RIGHT_TO_LEFT_MARK)
    : text.replace(ARABIC_FIRST_LINE_START, LEFT_TO_RIGHT_MARK);
