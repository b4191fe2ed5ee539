const TOP_SCORE = 100
const BANDS = 4
// Leaves each band a multiple of 5.
const FLOOR_STEP = 20
const LABEL_OFFSET = 16

export const PLOT_HEIGHT = 160

/** From a round score beneath the lowest one up to 100, since most scores crowd near the top. */
export function trendScale(scores: readonly number[]) {
  const lowest = scores.reduce((low, score) => Math.min(low, score), TOP_SCORE)
  const floor = Math.max(0, (Math.ceil(lowest / FLOOR_STEP) - 1) * FLOOR_STEP)
  const span = TOP_SCORE - floor
  return {
    rules: Array.from({ length: BANDS + 1 }, (_, band) => floor + (span * band) / BANDS),
    /** Pixels above the plot's bottom edge. */
    heightOf: (score: number) => ((score - floor) / span) * PLOT_HEIGHT,
  }
}

/** Which of evenly spaced points have room for a label. The latest always has one. */
export function labelledEvery(count: number, spacing: number, labelWidth: number) {
  const stride = Math.ceil(labelWidth / spacing)
  return (index: number) => (count - 1 - index) % stride === 0
}

/** Above its point, or beneath one in a dip, where the line would run through it. */
export function scoreLabelHeight(heights: readonly number[], index: number): number {
  const height = heights[index] ?? 0
  const around = ((heights[index - 1] ?? height) + (heights[index + 1] ?? height)) / 2
  const beneath = around - height > LABEL_OFFSET / 2 && height > 1.5 * LABEL_OFFSET
  return height + (beneath ? -LABEL_OFFSET : LABEL_OFFSET)
}
