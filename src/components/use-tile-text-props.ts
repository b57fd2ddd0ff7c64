import { useWindowDimensions, type TextProps } from 'react-native';

/** The width of a ten-letter word at a font scale of 1. */
const WORD_WIDTH = 84;
const MAX_SINGLE_LINE_FONT_SCALE = 1.15;

/** Returns the props of a text below a tile: enlarged, it wraps, and its words still fit `tileWidth`. */
export function useTileTextProps(tileWidth: number): TextProps {
  const { fontScale } = useWindowDimensions();
  return {
    numberOfLines: fontScale > MAX_SINGLE_LINE_FONT_SCALE ? 2 : 1,
    maxFontSizeMultiplier: Math.max(1, tileWidth / WORD_WIDTH),
  };
}
