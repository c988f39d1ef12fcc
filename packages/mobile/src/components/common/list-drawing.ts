import { size } from '@/theme/scale';

/** FlashList props that keep a tap to about one screenful of rows. */
export const LIST_DRAWING = {
  // Rows beyond the screen's edge are drawn within the same tap, so they are kept few.
  drawDistance: 2 * size.row,
  // The list lays the page out again after every batch, and its own batches are of two rows.
  overrideProps: { initialDrawBatchSize: 16 },
  // Our screens decide where to scroll themselves.
  maintainVisibleContentPosition: { disabled: true },
};
