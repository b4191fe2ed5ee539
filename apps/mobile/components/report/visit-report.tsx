import type { TemplateDetail } from "@jawla/domain"
import { FlashList } from "@shopify/flash-list"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Overview } from "@/components/report/overview"
import { ReportRow } from "@/components/report/report-row"
import { type Row, rowsOf } from "@/components/report/report-rows"
import { useVisitAnswers } from "@/hooks/use-answers"
import { useListJump } from "@/hooks/use-list-jump"
import { useMeasuredWidth } from "@/hooks/use-measured-width"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"
import { cn } from "@/lib/cn"
import { resultsOf } from "@/services/assessment/results"
import type { VisitView } from "@/services/sync/views/types"

const TWO_COLUMNS_FROM = 680
const END_PADDING = 24

interface VisitReportProps {
  visit: VisitView
  template: TemplateDetail
  /** Who, when and the notes, beneath the section scores. */
  details?: ReactNode
  onRefresh?: () => unknown
}

/** A visit's results, before and after it is submitted. It scrolls by itself. */
export function VisitReport({ visit, template, details, onRefresh }: VisitReportProps) {
  const answers = useVisitAnswers(visit.id)
  const { width, onLayout } = useMeasuredWidth()
  const { bottom } = useSafeAreaInsets()
  const pull = usePullToRefresh(onRefresh)
  const { jumpTo, listProps } = useListJump<Row>()

  const results = resultsOf(visit, template, answers)
  const rows = rowsOf(visit, results, answers)
  const twoColumns = width >= TWO_COLUMNS_FROM
  const padding = { paddingBottom: bottom + END_PADDING }

  const overview = (
    <Overview
      visit={visit}
      template={template}
      results={results}
      details={details}
      onOpenSection={(sectionId) => jumpTo(rows.findIndex(({ id }) => id === sectionId))}
    />
  )

  return (
    <View
      className={cn("flex-1 flex-row border-border", twoColumns && "border-t")}
      onLayout={onLayout}
    >
      {twoColumns && (
        <View className="w-[44%] max-w-[440px] border-e border-border">
          <ScrollView contentContainerStyle={padding}>{overview}</ScrollView>
        </View>
      )}
      <FlashList
        {...listProps}
        {...(onRefresh && pull)}
        data={rows}
        keyExtractor={({ type, id }) => `${type}:${id}`}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <ReportRow row={item} visit={visit} />}
        ListHeaderComponent={twoColumns ? null : overview}
        contentContainerStyle={padding}
        tabIndex={0}
      />
    </View>
  )
}
