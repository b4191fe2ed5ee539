import type { ReactElement } from "react"
import { SectionState } from "@/components/manage/section-state"
import { Section } from "@/components/ui/section"
import { SeeAllButton } from "@/components/ui/see-all-button"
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
  if (list.items.length === 0) {
    return (
      <Section title={title}>
        <SectionState state={list} empty={empty} />
      </Section>
    )
  }
  return (
    <Section rows title={title} action={<SeeAllButton section={title} onPress={onSeeAll} />}>
      {list.items.slice(0, ROWS_SHOWN).map(renderRow)}
    </Section>
  )
}
