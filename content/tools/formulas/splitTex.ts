export const RELATIONS = [
  '=',
  '<',
  '>',
  '\\le',
  '\\leq',
  '\\ge',
  '\\geq',
  '\\approx',
  '\\to',
  '\\rightarrow',
];
export const ADDITIVE_OPERATORS = ['+', '-'];

const OPENING_TOKENS = ['{', '(', '[', '\\left', '\\begin', '\\langle'];
const CLOSING_TOKENS = ['}', ')', ']', '\\right', '\\end', '\\rangle'];

/** Splits `tex` before each of `operators` that is outside all brackets and follows an operand. */
export function splitTex(tex: string, operators: string[]): string[] {
  const segments = [''];
  let depth = 0;
  let followsOperand = false;
  for (const token of tex.match(/\\[a-zA-Z]+|\\.|[^]/g) ?? []) {
    if (depth === 0 && followsOperand && operators.includes(token)) {
      segments.push(`{${token}}\\;`);
    } else {
      segments[segments.length - 1] += token;
    }
    if (OPENING_TOKENS.includes(token)) {
      depth += 1;
    } else if (CLOSING_TOKENS.includes(token)) {
      depth -= 1;
    }
    if (token.trim() !== '') {
      followsOperand = ![...RELATIONS, ...ADDITIVE_OPERATORS, '\\;', '^', '_'].includes(token);
    }
  }
  return segments;
}
