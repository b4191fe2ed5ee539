import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { scoreTone } from "@/components/report/score"
import { Icon } from "@/components/ui/icon"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { useSaveState } from "@/hooks/use-answers"
import { useProgress, useRun } from "@/hooks/use-run"
import { cn } from "@/lib/cn"

const SAVE_LOOKS = {
  saved: { icon: "check", tone: "muted" },
  saving: { icon: "more-horizontal", tone: "muted" },
  failed: { icon: "alert-circle", tone: "danger" },
} as const

interface RunStatusProps {
  /** At the head of the section index, where the score has a line of its own. */
  stacked?: boolean
}

/** How far the visit has come, whether it is saved, and its score as it stands. */
export function RunStatus({ stacked }: RunStatusProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { template } = useRun()
  const { answered, total, score } = useProgress((progress) => progress)
  return (
    <View
      className={cn("gap-1.5 border-b border-border bg-background px-4 pb-3", stacked && "py-4")}
    >
      <View
        className={
          stacked
            ? "flex-col-reverse gap-1"
            : "flex-row flex-wrap items-center justify-between gap-x-3"
        }
      >
        <View className={cn("flex-row flex-wrap gap-x-3", stacked && "justify-between")}>
          <Text variant="caption" className="font-medium">
            {t("common.partOfTotal", { part: answered, total })}
          </Text>
          <SaveMark />
        </View>
        <View
          role="group"
          aria-label={t("assessment.liveScore")}
          className={cn(!stacked && "flex-row items-center gap-1.5")}
        >
          <Text variant="caption" tone="muted">
            {t("assessment.liveScore")}
          </Text>
          <Text
            variant={stacked ? "display" : "body"}
            tone={scoreTone(score, template.pass_threshold)}
            className="font-semibold"
          >
            {format.score(score)}
          </Text>
        </View>
      </View>
      <ProgressBar label={t("assessment.progress")} value={answered} max={total} />
    </View>
  )
}

function SaveMark() {
  const { t } = useTranslation()
  const { state } = useSaveState()
  const { icon, tone } = SAVE_LOOKS[state]
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size="xs" tone={tone} />
      <Text variant="caption" tone={tone}>
        {t(`assessment.saveStates.${state}`)}
      </Text>
    </View>
  )
}
