import { cva } from "class-variance-authority"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useShallow } from "zustand/react/shallow"
import { Icon } from "@/components/ui/icon"
import { markCurrent } from "@/components/ui/mark-current"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { usePlace, useProgress, useRun } from "@/hooks/use-run"
import { cn } from "@/lib/cn"

const markClasses = cva("min-h-8 min-w-8 items-center justify-center rounded-full px-1", {
  variants: {
    state: { waiting: "border border-border", open: "bg-primary", finished: "bg-success/15" },
  },
})

interface SectionIndexProps {
  /** What operations wrote when they scheduled the visit. */
  notes: string
  onOpen: (section: number) => void
}

/** Every section with its progress and gaps, to walk the branch in any order. */
export function SectionIndex({ notes, onOpen }: SectionIndexProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { template } = useRun()
  return (
    <>
      <View role="navigation" aria-label={t("assessment.index.open")}>
        {template.sections.map((section, index) => (
          <SectionEntry
            key={section.id}
            index={index}
            title={format.localized(section, "title")}
            onOpen={onOpen}
          />
        ))}
      </View>
      {notes !== "" && (
        <View className="mx-2 mt-3 gap-1 border-t border-border pt-4">
          <Text variant="label">{t("assessment.index.notes")}</Text>
          <Text variant="small" tone="muted">
            {notes}
          </Text>
        </View>
      )}
    </>
  )
}

interface SectionEntryProps extends Pick<SectionIndexProps, "onOpen"> {
  index: number
  title: string
}

function SectionEntry({ index, title, onOpen }: SectionEntryProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const isOpen = usePlace((place) => place.section === index)
  const guided = usePlace((place) => place.guided)
  const tally = useProgress(useShallow(({ sections }) => sections[index]))
  if (!tally) return null

  const { answered, total, failed, gaps } = tally
  const finished = answered === total && gaps === 0
  const gapTone = guided ? "danger" : answered > 0 ? "warning" : "muted"
  return (
    <Pressable
      role="button"
      {...markCurrent(isOpen)}
      onPress={() => onOpen(index)}
      className={cn(
        "min-h-14 flex-row items-center gap-2.5 rounded-control p-2 active:opacity-70",
        isOpen && "bg-foreground/5",
      )}
    >
      <View className={markClasses({ state: finished ? "finished" : isOpen ? "open" : "waiting" })}>
        {finished ? (
          <Icon name="check" size="sm" tone="success" />
        ) : (
          <Text variant="label" tone={isOpen ? "inverse" : "muted"}>
            {format.number(index + 1)}
          </Text>
        )}
      </View>
      <View className="flex-1 flex-row flex-wrap gap-x-3">
        <Text variant="label" className="w-full">
          {title}
        </Text>
        {gaps > 0 && (
          <Text variant="caption" tone={gapTone}>
            {t("assessment.index.gaps", { count: gaps })}
          </Text>
        )}
        {failed > 0 && (
          <Text variant="caption" tone={guided ? "muted" : "danger"}>
            {t("assessment.index.failed", { count: failed })}
          </Text>
        )}
      </View>
      <View className="min-w-10 max-w-[30%] gap-1">
        <Text variant="caption" tone="muted" className="text-center">
          {t("common.partOfTotal", { part: answered, total })}
        </Text>
        <View aria-hidden>
          <ProgressBar label={title} value={answered} max={total} className="h-1" />
        </View>
      </View>
    </Pressable>
  )
}
