import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from './mergeClasses';

const VARIANT_CLASSES = {
  display: 'font-bold text-3xl tracking-tight',
  title: 'font-serif-bold text-2xl',
  heading: 'font-bold text-lg',
  label: 'font-semibold text-base',
  body: 'font-regular text-base',
  prose: 'font-serif text-base leading-[26px]',
  secondary: 'font-regular text-sm text-secondary',
  caption: 'font-regular text-xs text-secondary',
  overline: 'font-semibold text-xs uppercase tracking-widest text-secondary',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export function Text({ variant = 'body', className, ...props }: TextProps) {
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      className={mergeClasses('text-foreground', VARIANT_CLASSES[variant], className)}
      {...props}
    />
  );
}
