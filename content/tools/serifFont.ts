import path from 'node:path';
import { openSync, type Font } from 'fontkit';
import { fonts } from '../../src/theme/fonts';
import { FONT_DIRECTORY } from './paths';

const serifFont = openSync(path.join(FONT_DIRECTORY, `${fonts.serif}.ttf`)) as Font;

export function measureTextWidth(text: string, fontSize: number): number {
  return (serifFont.layout(text).advanceWidth / serifFont.unitsPerEm) * fontSize;
}

export function assertFontCoverage(text: string): void {
  for (const character of text.replace(/[\n -~]/g, '')) {
    if (!serifFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) {
      throw new Error(`the content font has no glyph for "${character}"; write it in TeX`);
    }
  }
}
