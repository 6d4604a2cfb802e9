import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme';

/** The scale that replaces the system's font scale, or null where the system's applies. */
export const FixedFontScaleContext = createContext<number | null>(null);

/**
 * Caps the font scale of the text inside it, for bars and cells that cannot grow or scroll.
 * `maxFontSizeMultiplier` is no substitute, because Android does not apply it to the line height.
 */
export function FontScaleLimit({
  maxScale = MAX_BAR_FONT_SCALE,
  children,
}: {
  maxScale?: number;
  children: ReactNode;
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <FixedFontScaleContext value={fontScale > maxScale ? maxScale : null}>
      {children}
    </FixedFontScaleContext>
  );
}
