import { ScrollView, useWindowDimensions, View } from 'react-native';
import { contentTypography, createStylesHook, radii, spacing } from '../../theme';
import type { ContentAssets, TableFigure } from '../../types/content';
import { sumBy } from '../../utils/collections';
import { Paragraph } from './Paragraph';
import { getBlockSpans, parseMarkdown } from './parseMarkdown';
import { getSpanSpeech } from './speech';
import { DEFAULT_TEXT_OPTIONS } from './textOptions';

const CELL_PADDING = 5;

/** A table that fills its container, and scrolls sideways when its columns need more room. */
export function TableView({ table, assets }: { table: TableFigure; assets: ContentAssets }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnWidths = table.minColumnWidths.map(width => width * fontScale + 2 * CELL_PADDING + 2);
  const options = {
    ...DEFAULT_TEXT_OPTIONS,
    assets,
    fontSize: contentTypography.tableFontSize,
    isCentered: true,
  };
  const rows = table.rows.map(cells =>
    cells.map(cell => parseMarkdown(cell).flatMap(getBlockSpans)),
  );

  // Neither platform's screen reader knows table roles, so each cell speaks its own headers.
  function getHeaderSpeech(rowIndex: number, columnIndex: number): string {
    const headers = columnIndex === 0 ? [rows[0][0]] : [rows[rowIndex][0], rows[0][columnIndex]];
    return `${headers.map(spans => getSpanSpeech(spans, assets)).join(', ')}: `;
  }

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={styles.scrollView}
      contentContainerStyle={styles.growing}
    >
      <View
        role="table"
        style={[styles.table, styles.growing, { width: sumBy(columnWidths, width => width) + 2 }]}
      >
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={[styles.row, rowIndex === 0 && styles.headerRow]}>
            {cells.map((spans, columnIndex) => (
              <View
                key={columnIndex}
                role="cell"
                style={[
                  styles.cell,
                  columnIndex > 0 && styles.innerCell,
                  { flexBasis: columnWidths[columnIndex] },
                ]}
              >
                <Paragraph
                  spans={spans}
                  speechPrefix={rowIndex > 0 ? getHeaderSpeech(rowIndex, columnIndex) : ''}
                  options={{ ...options, isBold: rowIndex === 0 }}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  scrollView: { flexGrow: 0 },
  growing: { flexGrow: 1 },
  table: {
    overflow: 'hidden',
    borderRadius: radii.marker,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.surfaceMuted },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.xs,
  },
  innerCell: { borderLeftWidth: 1, borderColor: colors.border },
}));
