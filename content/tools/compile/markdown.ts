import MarkdownIt from 'markdown-it';
import { assertFontCoverage } from '../serifFont';

/** Matches `$TeX$` and captures the TeX. `\$` is a dollar sign, inside a formula too. */
export const FORMULA_PATTERN = /(?<!\\)\$((?:\\[^]|[^$\\])+)\$/g;

const SUPPORTED_TOKEN_TYPES = new Set([
  'paragraph',
  'heading',
  'bullet_list',
  'ordered_list',
  'list_item',
  'blockquote',
  'inline',
  'text',
  'em',
  'strong',
  'link',
  'image',
  'code_inline',
  'softbreak',
  'hardbreak',
]);

const markdownParser = new MarkdownIt();

export function applyCurlyQuotes(text: string): string {
  return text
    .replace(/((?:^|[\s(—–])[*[]*)"(?=\S)/g, '$1“')
    .replace(/((?:^|[\s(—–“])[*[]*)'(?=\S)/g, '$1‘')
    .replace(/"/g, '”')
    .replace(/'/g, '’');
}

/** Escapes a prefix such as `1990.` or `>` that would make a choice or a cell a Markdown block. */
export function escapeBlockPrefix(text: string): string {
  return text.replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2').replace(/^([-+>#])/, '\\$1');
}

export function findAnchorIds(markdown: string): string[] {
  return [...markdown.matchAll(/\]\(#([^)]+)\)/g)].map(match => match[1]);
}

/** Throws unless the app can draw `markdown`, whose formulas are already replaced by indexes. */
export function validateMarkdown(markdown: string, figureIds: string[]): void {
  assertFontCoverage(markdown);
  if (/(?<!\\)\$/.test(markdown)) {
    throw new Error('unpaired $; write \\$ for a dollar sign, and single $ around a formula');
  }
  const tokens = markdownParser
    .parse(markdown, {})
    .flatMap(token => [token, ...(token.children ?? [])]);
  for (const token of tokens) {
    const tokenType = token.type.replace(/_(open|close)$/, '');
    if (!SUPPORTED_TOKEN_TYPES.has(tokenType)) {
      throw new Error(`unsupported Markdown element "${tokenType}"`);
    }
    if (
      tokenType === 'text' &&
      /[*\\^`]|\]\(|<\/?[a-z]+>|\w_\w/.test(token.content.replace(/_{3,}/g, ''))
    ) {
      throw new Error(`raw markup in "${token.content}"`);
    }
    if (token.type === 'link_open' && !token.attrGet('href')?.startsWith('#')) {
      throw new Error(`link target must start with #, got "${token.attrGet('href')}"`);
    }
    if (token.children?.some(child => child.type === 'image') && token.children.length > 1) {
      throw new Error(`a figure must be alone in its paragraph, got "${token.content}"`);
    }
  }
  const embeddedIds = tokens
    .filter(token => token.type === 'image')
    .map(token => token.attrGet('src'));
  if ([...embeddedIds].sort().join() !== [...figureIds].sort().join()) {
    throw new Error(`expected the embedded figures [${figureIds}], got [${embeddedIds}]`);
  }
}
