import { type ActionItem, OPEN_ITEM_STATUSES } from "@jawla/domain"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { Results } from "@/services/assessment/results"

interface PartHeadingProps {
  title: string
  note?: string
  children?: ReactNode
}

export function PartHeading({ title, note, children }: PartHeadingProps) {
  return (
    <View className="gap-1 px-4 pb-1 pt-6">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {note ? (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
      {children}
    </View>
  )
}

interface PlanHeadingProps {
  items: ActionItem[]
}

export function PlanHeading({ items }: PlanHeadingProps) {
  const { t } = useTranslation()
  const title = t("report.plan")
  if (items.length === 0) return <PartHeading title={title} note={t("report.noItems")} />

  const total = items.length
  const finished = items.filter(({ status }) => !OPEN_ITEM_STATUSES.includes(status)).length
  const verified = items.filter(({ status }) => status === "verified").length
  return (
    <PartHeading title={title} note={t("report.planProgress", { finished, total, verified })}>
      <ProgressBar label={title} value={finished} max={total} tone="success" className="my-1" />
    </PartHeading>
  )
}

export function SectionHeading({ section, score }: Results["sections"][number]) {
  const format = useFormat()
  return (
    <View className="mx-2 mt-3 flex-row gap-3 rounded-lg bg-muted px-2 py-2">
      <Text role="heading" aria-level={3} variant="label" className="flex-1 font-semibold">
        {format.localized(section, "title")}
      </Text>
      <Text variant="label" className="font-semibold">
        {format.score(score)}
      </Text>
    </View>
  )
}
