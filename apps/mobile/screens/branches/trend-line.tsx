import { I18nManager, View } from "react-native"
import { LineChart } from "react-native-gifted-charts"
import { usePalette } from "@/hooks/use-palette"
import { PLOT_HEIGHT } from "@/screens/branches/trend-scale"

// The room that the chart keeps above its highest value, for a dot there.
const HEADROOM = 10
// It keeps none beneath its lowest, so the line is lifted by this much in a taller chart.
const FOOTROOM = 6
const DOT_RADIUS = 4

interface TrendLineProps {
  /** Each point's pixels above the bottom edge, oldest first. */
  heights: readonly number[]
  width: number
  /** From either side to the nearest point. */
  margin: number
  spacing: number
}

/** The line alone: the chart's own axes and labels fall apart in a mirrored layout. */
export function TrendLine({ heights, width, margin, spacing }: TrendLineProps) {
  const { foreground } = usePalette()
  // On a mirrored phone the chart flips its line about the middle. With equal margins and no
  // space after the last point, handing it the points backwards puts each one back in its place.
  const drawn = I18nManager.isRTL ? [...heights].reverse() : heights
  return (
    <View aria-hidden className="pointer-events-none absolute" style={{ top: -HEADROOM, width }}>
      <LineChart
        data={drawn.map((height, at) => ({
          value: height + FOOTROOM,
          spacing: at < drawn.length - 1 ? spacing : 0,
        }))}
        width={width}
        height={PLOT_HEIGHT + FOOTROOM}
        maxValue={PLOT_HEIGHT + FOOTROOM}
        yAxisExtraHeight={HEADROOM + 1}
        initialSpacing={margin}
        endSpacing={margin}
        spacing={margin}
        disableScroll
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        color={foreground}
        thickness={spacing < DOT_RADIUS ? 1 : 2}
        hideDataPoints={spacing < DOT_RADIUS * 3}
        dataPointsColor={foreground}
        dataPointsRadius={DOT_RADIUS}
      />
    </View>
  )
}
