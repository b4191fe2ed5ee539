import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { Section } from "@/components/ui/section"
import { SectionState } from "@/components/manage/section-state"
import type { PagedList } from "@/hooks/use-api"

const ROWS_SHOWN = 5

interface PreviewSectionProps<Row> {
  title: string
  list: PagedList<Row>
  /** Gives the row its key. */
  renderRow: (row: Row) => ReactElement
  empty: string
  onSeeAll: () => void
}

/** The first rows of a list, and the way to the rest. */
export function PreviewSection<Row>({
  title,
  list,
  renderRow,
  empty,
  onSeeAll,
}: PreviewSectionProps<Row>) {
  const { t } = useTranslation()
  if (list.items.length === 0) {
    return (
      <Section title={title}>
        <SectionState state={list} empty={empty} />
      </Section>
    )
  }
  return (
    <Section
      rows
      title={title}
      action={
        <Button
          variant="ghost"
          size="sm"
          endIcon="chevron-right"
          label={t("common.seeAll")}
          aria-label={t("common.labelledValue", { label: title, value: t("common.seeAll") })}
          onPress={onSeeAll}
          className="-me-3 gap-1"
        />
      }
    >
      {list.items.slice(0, ROWS_SHOWN).map(renderRow)}
    </Section>
  )
}
