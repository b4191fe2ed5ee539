import type { TrendPoint } from "@jawla/domain"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View, type ViewProps } from "react-native"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { cn } from "@/lib/cn"
import { TrendLine } from "@/screens/branches/trend-line"
import {
  labelledEvery,
  PLOT_HEIGHT,
  scoreLabelHeight,
  trendScale,
} from "@/screens/branches/trend-scale"

const AXIS_WIDTH = 28
const SCORE_WIDTH = 40
const POINT_CENTRE = SCORE_WIDTH / 2
const DATE_WIDTH = 92
const MARGIN = 32
const LABEL_HEIGHT = 20

// Time runs left to right in both languages. A phone goes by the style, a browser by `dir`.
const LEFT_TO_RIGHT = Platform.select<ViewProps & { dir?: "ltr" }>({
  native: { style: { direction: "ltr" } },
  default: { dir: "ltr" },
})

interface TrendChartProps {
  label: string
  /** Oldest first; at least one. */
  points: readonly TrendPoint[]
}

export function TrendChart({ label, points }: TrendChartProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const [width, setWidth] = useState(0)
  const { rules, heightOf } = trendScale(points.map(({ score }) => score))

  const last = points.length - 1
  const margin = last === 0 ? width / 2 : MARGIN
  const spacing = last === 0 ? width : (width - 2 * margin) / last
  const xOf = (index: number) => margin + index * spacing
  const hasDate = labelledEvery(points.length, spacing, DATE_WIDTH)
  // Any closer, and the line would run through the scores.
  const showsScores = spacing >= SCORE_WIDTH / 2
  const hasScore = labelledEvery(points.length, spacing, SCORE_WIDTH)
  const heights = points.map(({ score }) => heightOf(score))

  return (
    <View {...LEFT_TO_RIGHT} className="pb-8 pt-7">
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="ms-7"
        style={{ height: PLOT_HEIGHT }}
      >
        {rules.map((score) => (
          <View
            key={score}
            className="absolute inset-x-0 h-px bg-border"
            style={{ bottom: heightOf(score) }}
          >
            <Label text={format.number(score)} x={-AXIS_WIDTH / 2} y={0} width={AXIS_WIDTH} />
          </View>
        ))}
        {width > 0 && (
          <>
            <TrendLine heights={heights} width={width} margin={margin} spacing={spacing} />
            <View role="list" aria-label={label} className="absolute inset-0">
              {points.map(({ visit_id, completed_at, score }, index) => (
                <View
                  key={visit_id}
                  accessible
                  role="listitem"
                  aria-label={t("branches.trend.point", {
                    date: format.fullDate(completed_at),
                    score: format.score(score),
                  })}
                  className="absolute inset-y-0"
                  style={{ left: xOf(index) - POINT_CENTRE, width: SCORE_WIDTH }}
                >
                  {showsScores && hasScore(index) && (
                    <Label strong text={format.score(score)} y={scoreLabelHeight(heights, index)} />
                  )}
                  {hasDate(index) && (
                    <Label text={format.date(completed_at)} y={-18} width={DATE_WIDTH} />
                  )}
                </View>
              ))}
            </View>
          </>
        )}
      </View>
    </View>
  )
}

interface LabelProps {
  text: string
  /** Its centre, from its parent's bottom left corner. */
  x?: number
  y: number
  width?: number
  strong?: boolean
}

/** Of a fixed size, to keep its place on the plot. The history below repeats it in scalable text. */
function Label({ text, x = POINT_CENTRE, y, width = SCORE_WIDTH, strong }: LabelProps) {
  return (
    <Text
      aria-hidden={!strong}
      allowFontScaling={false}
      tone={strong ? "default" : "muted"}
      className={cn(
        "absolute text-center text-[12px] leading-[20px] mirrored:leading-[20px]",
        strong && "font-medium",
      )}
      style={{ left: x - width / 2, bottom: y - LABEL_HEIGHT / 2, width }}
    >
      {text}
    </Text>
  )
}
