import { compile } from 'html-to-text';

const NAMED_SEPARATORS = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['space', ' '],
  ['pipe', '|'],
  ['colon', ':'],
]);
const METADATA_COLUMN_KEYS = ['guid column', 'notetype column', 'deck column', 'tags column'];
const DIRECTIVE_PATTERN =
  /^#(separator|html|tags|columns|notetype|deck|if matches|\w+ column):(.*)$/i;
const CLOZE_PATTERN = /\{\{c\d+::(.*?)(?:::.*?)?\}\}/gs;

/** Reads the leading `#` lines of an Anki export, which are directives or comments. */
export function parsePreamble(text: string) {
  const preamble = /^(#.*(\n|$))*/.exec(text)?.[0] ?? '';
  const lines = preamble.split('\n').filter(Boolean);
  const directives = new Map<string, string>();
  const comments: { lineNumber: number; text: string }[] = [];
  lines.forEach((line, index) => {
    const [, key, value] = DIRECTIVE_PATTERN.exec(line) ?? [];
    if (key) {
      directives.set(key.toLowerCase(), value.trim().toLowerCase() || value);
    } else {
      comments.push({ lineNumber: index + 1, text: line });
    }
  });
  const separator = directives.get('separator');
  return {
    body: text.slice(preamble.length),
    bodyLineNumber: lines.length + 1,
    comments,
    separator: separator && (NAMED_SEPARATORS.get(separator) ?? separator),
    hasHtml: directives.get('html') === 'true',
    metadataColumnIndexes: METADATA_COLUMN_KEYS.map(key => Number(directives.get(key)) - 1),
  };
}

const SINGLE_LINE_BLOCK = {
  format: 'block',
  options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
};

export const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    // Without a mark, 10 cubed would read as 103, and so would the cells 10 and 3.
    { selector: 'sup', format: 'inlineSurround', options: { prefix: '^' } },
    ...['td', 'th'].map(selector => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
    ...['p', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li', 'tr', 'blockquote', 'hr'].map(
      selector => ({ selector, ...SINGLE_LINE_BLOCK }),
    ),
  ],
});

/** Turns a cloze note into a card, with any extra text below the answer. Other cards pass through. */
export function expandCloze(frontText: string, backText: string) {
  const revealedText = frontText.replace(CLOZE_PATTERN, '$1');
  if (revealedText === frontText) {
    return { frontText, backText };
  }
  return {
    frontText: frontText.replace(CLOZE_PATTERN, '[...]'),
    backText: `${revealedText}\n${backText}`.trim(),
  };
}
