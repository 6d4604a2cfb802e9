import { useMemo } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { BlockView } from '../../../../components/content/BlockView';
import { parseMarkdown } from '../../../../components/content/parseMarkdown';
import { Sheet } from '../../../../components/organisms/Sheet';
import { getPassageTextOptions, locateAnchor } from '../../../../components/question/passageLayout';
import { PassagePane } from '../../../../components/question/PassagePane';
import { useOverlay } from '../../../../hooks/useOverlay';
import type { Passage } from '../../../../types/content';

interface PassageReferenceProps {
  passage: Passage;
  anchorId: string | null;
  questionNumber: number;
}

/** The paragraph that a question refers to, and a way to open the whole passage. */
export function PassageReference({ passage, anchorId, questionNumber }: PassageReferenceProps) {
  const sheet = useOverlay();
  const blocks = useMemo(() => parseMarkdown(passage.body), [passage]);
  const anchorLocation = locateAnchor(blocks, anchorId);
  const questionNumbers = anchorId ? { [anchorId]: questionNumber } : {};
  return (
    <>
      {anchorLocation && (
        <BlockView
          block={{ kind: 'quote', blocks: [blocks[anchorLocation.blockIndex]] }}
          options={getPassageTextOptions(passage, anchorId, questionNumbers)}
        />
      )}
      <Button label="Show passage" icon="lesson" tone="neutral" isCompact onPress={sheet.onOpen} />
      <Sheet {...sheet} title="Passage" height="100%">
        {() => (
          <PassagePane
            passage={passage}
            activeAnchorId={anchorId}
            questionNumbers={questionNumbers}
            hasGutter={false}
          />
        )}
      </Sheet>
    </>
  );
}
