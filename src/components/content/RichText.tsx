import { memo, useMemo } from 'react';
import { BlockList } from './BlockView';
import { parseMarkdown } from './parseMarkdown';
import { DEFAULT_TEXT_OPTIONS, type TextOptions } from './textOptions';

type RichTextProps = { markdown: string } & Pick<TextOptions, 'assets'> &
  Partial<Pick<TextOptions, 'fontSize' | 'color' | 'isCentered' | 'isStruck'>>;

/** Draws Markdown from the content pack. Text that a student typed never goes through it. */
export const RichText = memo(({ markdown, ...options }: RichTextProps) => {
  const blocks = useMemo(() => parseMarkdown(markdown), [markdown]);
  return <BlockList blocks={blocks} options={{ ...DEFAULT_TEXT_OPTIONS, ...options }} />;
});
