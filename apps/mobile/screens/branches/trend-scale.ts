const TOP_SCORE = 100
const BANDS = 4
// Leaves each band a multiple of 5.
const FLOOR_STEP = 20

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
