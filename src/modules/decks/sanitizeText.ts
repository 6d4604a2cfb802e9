/** Matches a NUL character or a lone surrogate, and captures a surrogate pair so that it stays. */
const INVALID_CHARACTER_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Removes the NUL characters and lone surrogates that the server rejects, and trims `text`. */
export function sanitizeText(text: string): string {
  return text.replace(INVALID_CHARACTER_PATTERN, '$1').trim();
}
