import { MAX_CARD_TEXT_LENGTH } from '../../../src/config/limits';
import type { PackCard, PackCardSide } from '../../../src/types/content';
import { stripMarkdown } from '../sources/sourceQueries';
import type { CardSideSource, DeckSource } from '../sources/sourceSchemas';
import { ItemCompiler, type CompileContext } from './ItemCompiler';
import { applyCurlyQuotes, FORMULA_PATTERN } from './markdown';

function compileCardSide(
  sideName: string,
  side: CardSideSource,
  compiler: ItemCompiler,
): PackCardSide {
  const plainText = applyCurlyQuotes(side.plainText ?? stripMarkdown(side.text));
  const fieldName = `${sideName}.plainText`;
  if (!side.plainText && side.text.search(FORMULA_PATTERN) >= 0) {
    compiler.reportError(fieldName, 'required when the text has a formula');
  } else if (/\\|[_^]\{|\*\*/.test(plainText)) {
    compiler.reportError(fieldName, `expected Unicode text without markup, got "${plainText}"`);
  }
  if (plainText.length > MAX_CARD_TEXT_LENGTH) {
    compiler.reportError(
      fieldName,
      `length must be at most ${MAX_CARD_TEXT_LENGTH}, got ${plainText.length}`,
    );
  }
  return {
    markdown: compiler.compileBlocks(`${sideName}.text`, side.text),
    plainText,
    imageAsset: compiler.addFigure(sideName, side.figure),
  };
}

export function compileDeck(deck: DeckSource, context: CompileContext): PackCard[] {
  return deck.cards.map(card => {
    const compiler = new ItemCompiler(context, `${deck.filePath}: ${card.id}`);
    return {
      id: card.id,
      front: compileCardSide('front', card.front, compiler),
      back: compileCardSide('back', card.back, compiler),
      assets: compiler.assets,
    };
  });
}
