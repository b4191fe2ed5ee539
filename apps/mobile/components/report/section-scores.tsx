import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { scoreTone } from "@/components/report/score"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { Results } from "@/services/assessment/results"

interface SectionScoresProps {
  sections: Results["sections"]
  threshold: number
  onOpen: (sectionId: string) => void
}

/** One bar for each section, which leads to its answers. Only those below the threshold have colour. */
export function SectionScores({ sections, threshold, onOpen }: SectionScoresProps) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Section title={t("report.sectionScores")} rows>
      {sections.map(({ section, score }) => {
        const title = format.localized(section, "title")
        const low = scoreTone(score, threshold) === "danger"
        return (
          <Pressable
            key={section.id}
            role="button"
            aria-label={t("common.labelledValue", { label: title, value: format.score(score) })}
            onPress={() => onOpen(section.id)}
            className="min-h-12 gap-1.5 px-4 pb-3 pt-2 active:bg-muted"
          >
            <View className="flex-row items-end gap-3">
              <Text variant="small" className="flex-1">
                {title}
              </Text>
              <Text variant="label" tone={low ? "danger" : "default"}>
                {format.score(score)}
              </Text>
            </View>
            <ProgressBar label={title} value={score ?? 0} tone={low ? "danger" : "neutral"} />
          </Pressable>
        )
      })}
    </Section>
  )
}
