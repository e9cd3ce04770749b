import { createContext, useContext, useMemo, type ReactElement, type Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type TextVariant } from '@/styles';

import { getToneColor, type TextTone } from './textTone';
import { MAX_FONT_SCALE } from './useTextSize';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  tone?: TextTone;
  italic?: boolean;
  align?: 'center' | 'right';
}

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];
/** Headings grow less, as in the systems' own scales. So do buttons, which must stay in view. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.7,
  heading: 1.9,
  button: 1.5,
};

const ParentTextContext = createContext<Pick<TextProps, 'variant' | 'tone' | 'italic'>>({});

/** A nested `Text` inherits `variant`, `tone` and `italic` from its parent. */
export function Text({
  variant: ownVariant,
  tone: ownTone,
  italic: ownItalic,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const parent = useContext(ParentTextContext);
  const variant = ownVariant ?? parent.variant ?? 'body';
  const tone =
    ownTone ?? parent.tone ?? (HEADING_VARIANTS.includes(variant) ? 'heading' : 'default');
  const italic = ownItalic ?? parent.italic;
  const inheritedProps = useMemo(() => ({ variant, tone, italic }), [variant, tone, italic]);

  const { fontFamilies } = theme;
  const variantStyle = theme.textVariants[variant];
  const italicFamily =
    variantStyle.fontFamily === fontFamilies.regular
      ? fontFamilies.italic
      : fontFamilies.strongItalic;

  return (
    <ParentTextContext value={inheritedProps}>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
        {...textProps}
        style={[
          variantStyle,
          { color: getToneColor(theme, tone), textAlign: align },
          italic && { fontFamily: italicFamily },
          style,
        ]}
      />
    </ParentTextContext>
  );
}
