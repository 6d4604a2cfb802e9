import {
  MarkdownIt,
  stringToTokens,
  tokensToAST,
  type ASTNode,
} from 'react-native-markdown-display';

interface SpanStyle {
  emphasis: 'none' | 'italic' | 'bold';
  /** Null outside a link, and empty for an underline without a question. */
  anchorId: string | null;
}

export type Span = SpanStyle &
  (
    | { kind: 'text'; text: string }
    | { kind: 'formula'; formulaIndex: number }
    | { kind: 'anchorStart' }
  );

export type Block =
  | { kind: 'paragraph' | 'heading'; spans: Span[] }
  | { kind: 'figure'; figureId: string }
  | { kind: 'list'; isOrdered: boolean; items: Block[][] }
  | { kind: 'quote'; blocks: Block[] };

// The typographer would turn `(c)` into a copyright sign.
const markdownParser = MarkdownIt({ typographer: false });

const PLAIN_STYLE: SpanStyle = { emphasis: 'none', anchorId: null };

function convertInlineNodes(nodes: ASTNode[], style: SpanStyle): Span[] {
  return nodes.flatMap((node): Span | Span[] => {
    switch (node.type) {
      case 'em':
        return convertInlineNodes(node.children, { ...style, emphasis: 'italic' });
      case 'strong':
        return convertInlineNodes(node.children, { ...style, emphasis: 'bold' });
      case 'link': {
        const linkStyle = { ...style, anchorId: String(node.attributes.href).slice(1) };
        return [
          { ...linkStyle, kind: 'anchorStart' },
          ...convertInlineNodes(node.children, linkStyle),
        ];
      }
      case 'code_inline':
        return { ...style, kind: 'formula', formulaIndex: Number(node.content) };
      case 'softbreak':
        return { ...style, kind: 'text', text: ' ' };
      case 'hardbreak':
        return { ...style, kind: 'text', text: '\n' };
      default:
        return { ...style, kind: 'text', text: node.content };
    }
  });
}

function convertBlockNode(node: ASTNode): Block {
  if (node.type === 'bullet_list' || node.type === 'ordered_list') {
    return {
      kind: 'list',
      isOrdered: node.type === 'ordered_list',
      items: node.children.map(item => item.children.map(convertBlockNode)),
    };
  }
  if (node.type === 'blockquote') {
    return { kind: 'quote', blocks: node.children.map(convertBlockNode) };
  }
  const inlineNodes = node.children[0].children;
  if (inlineNodes[0]?.type === 'image') {
    return { kind: 'figure', figureId: inlineNodes[0].attributes.src };
  }
  return {
    kind: node.type === 'paragraph' ? 'paragraph' : 'heading',
    spans: convertInlineNodes(inlineNodes, PLAIN_STYLE),
  };
}

/** Parses the pack's Markdown, which the content build has limited to these blocks and spans. */
export function parseMarkdown(markdown: string): Block[] {
  return tokensToAST(stringToTokens(markdown, markdownParser)).map(convertBlockNode);
}

export function getBlockSpans(block: Block): Span[] {
  switch (block.kind) {
    case 'list':
      return block.items.flat().flatMap(getBlockSpans);
    case 'quote':
      return block.blocks.flatMap(getBlockSpans);
    case 'figure':
      return [];
    default:
      return block.spans;
  }
}
