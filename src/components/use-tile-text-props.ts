import { useWindowDimensions, type TextProps } from 'react-native';

import type { TextVariant } from './theme/tokens';

/** The width of a ten-letter word at a font scale of 1. */
const WORD_WIDTH = 84;
const MAX_SINGLE_LINE_FONT_SCALE = 1.15;
const MIN_SINGLE_LINE_NAME_WIDTH = 130;

/** Returns the props of a text below a tile: enlarged, it wraps, and its words still fit `tileWidth`. */
export function useTileTextProps(tileWidth: number): TextProps {
  const { fontScale } = useWindowDimensions();
  return {
    numberOfLines: fontScale > MAX_SINGLE_LINE_FONT_SCALE ? 2 : 1,
    maxFontSizeMultiplier: Math.max(1, tileWidth / WORD_WIDTH),
  };
}

/** Returns the props of the name below a tile. In a narrow tile, it is smaller and wraps. */
export function useTileNameProps(tileWidth: number): TextProps & { variant: TextVariant } {
  const textProps = useTileTextProps(tileWidth);
  return tileWidth < MIN_SINGLE_LINE_NAME_WIDTH
    ? { ...textProps, variant: 'captionMedium', numberOfLines: 2 }
    : { ...textProps, variant: 'smallMedium' };
}
