import { addBidiControls, preserveRunOrder } from '@sikka/contract/bidi';
import { languageOfText } from '@sikka/contract/textLanguage';
import { memo } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { createStyleVariants, fonts, palettes, typeScale, useTheme, type Color } from '../../theme';
import { HIDDEN_TEXT_PROPS } from './nativeText';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
  weight?: keyof typeof fonts;
  align?: 'start' | 'center' | 'end';
  /** For a user's own sentences, which run in their language's direction and not the app's. */
  written?: boolean;
}

function getTextAlign(align: Props['align'], textRtl: boolean, appRtl: boolean) {
  if (align === 'center') return 'center';
  const onRight = (align === 'end') !== textRtl;
  // React Native swaps left and right in a right-to-left layout.
  return onRight === appRtl ? 'left' : 'right';
}

const LATIN_ONLY = /^(?=.*[A-Za-z])[ -~\u2066\u2069]*$/;
const ARABIC_ONLY = /^[\u0621-\u06D3 ]+$/;

/** Single-script text, such as a name, keeps its own order and is truncated at its own end. */
function isParagraphRtl(text: string, defaultRtl: boolean) {
  if (LATIN_ONLY.test(text)) return false;
  return ARABIC_ONLY.test(text) || defaultRtl;
}

// Android ignores `writingDirection`.
const prepareText = Platform.OS === 'android' ? addBidiControls : preserveRunOrder;

/** Memoised, because most text is unchanged when its screen or its recycled row re-renders. */
export const Text = memo(
  ({
    variant = 'body',
    color = 'text',
    weight,
    align,
    written,
    style,
    children,
    ...props
  }: Props) => {
    const { dark, rtl } = useTheme();
    const textRtl = written ? languageOfText(String(children)) === 'ar' : rtl;
    const paragraphRtl = typeof children === 'string' ? isParagraphRtl(children, textRtl) : textRtl;
    const textStyles: TextProps['style'] = [
      variantStyles[variant],
      weight && weightStyles[weight],
      (dark ? darkColorStyles : lightColorStyles)[color],
      { textAlign: getTextAlign(align, textRtl, rtl) },
      paragraphRtl ? styles.rtl : styles.ltr,
      style,
    ];
    const isLiveRegion = props['aria-live'] === 'polite' || props.role === 'status';
    return (
      <NativeText
        maxFontSizeMultiplier={1.6}
        accessibilityLiveRegion={isLiveRegion ? 'polite' : undefined}
        style={textStyles}
        {...(props['aria-hidden'] && HIDDEN_TEXT_PROPS)}
        {...props}
      >
        {typeof children === 'string' ? prepareText(children, paragraphRtl) : children}
      </NativeText>
    );
  },
);

const variantStyles = createStyleVariants(typeScale, font => ({ ...font, flexShrink: 1 }));
const weightStyles = createStyleVariants(fonts, fontFamily => ({ fontFamily }));
const lightColorStyles = createStyleVariants(palettes.light, color => ({ color }));
const darkColorStyles = createStyleVariants(palettes.dark, color => ({ color }));

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
