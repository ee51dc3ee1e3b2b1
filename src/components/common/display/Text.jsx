import { clsx } from 'clsx';
import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-serif-bold text-[32px] leading-[42px]',
  title: 'font-serif-bold text-[21px] leading-[28px]',
  lead: 'font-serif-bold-italic text-[19px] leading-[27px]',
  leadSmall: 'font-serif-italic text-[14px] leading-[20px]',
  heading: 'font-sans-bold text-[17px] leading-[24px]',
  body: 'font-sans text-[16px] leading-[24px]',
  bodyBold: 'font-sans-bold text-[16px] leading-[24px]',
  small: 'font-sans text-[14px] leading-[20px]',
  smallBold: 'font-sans-bold text-[14px] leading-[20px]',
  caption: 'font-sans text-[13px] leading-[18px]',
  captionBold: 'font-sans-bold text-[12px] leading-[18px]',
};

const COLOR_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  action: 'text-action',
  'on-action': 'text-on-action',
  'lamp-ink': 'text-lamp-ink',
  ai: 'text-ai',
  danger: 'text-danger',
};

// Large type grows less than body text, as in the system apps, so its words fit.
const MAX_FONT_SCALES = { display: 1.3, title: 1.7, lead: 1.7 };

/** Limits the phone's font scale for every Text below the provider. */
export const MaxFontScaleContext = createContext(null);

/** `variant` sets font and size, and `color` the colour. `className` is for layout. */
export function Text({
  variant = 'body',
  color = 'ink',
  className,
  ...textProps
}) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale ?? MAX_FONT_SCALES[variant]}
      className={clsx(
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        className,
      )}
      {...textProps}
    />
  );
}
