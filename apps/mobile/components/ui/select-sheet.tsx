import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/empty-state"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import type { OverlayProps } from "@/components/ui/overlay"
import { PagedRows } from "@/components/ui/paged-rows"
import { SearchInput } from "@/components/ui/search-input"
import { Sheet } from "@/components/ui/sheet"
import { Button } from "@/components/ui/button"
import type { PagedList } from "@/hooks/use-api"
import type { ReactElement } from "react"

interface SelectSheetProps<Item> extends Pick<OverlayProps, "open" | "title" | "onClose"> {
  list: PagedList<Item>
  describe: (item: Item) => { title: string; facts?: string }
  selectedIds: readonly (string | null | undefined)[]
  onSelect: (item: Item) => void
  /** Stays open, and each press reports the item to add or take away. */
  multiple?: boolean
  search?: { value: string; onChange: (query: string) => void }
  /** For when there is nothing to choose from, even without a search. */
  empty?: ReactElement
}

export function SelectSheet<Item extends { id: string }>({
  list,
  describe,
  selectedIds,
  onSelect,
  multiple,
  search,
  empty,
  ...sheet
}: SelectSheetProps<Item>) {
  const { t } = useTranslation()

  function renderRow(item: Item) {
    const checked = selectedIds.includes(item.id)
    const box = checked ? <Icon name="check-square" /> : <Icon name="square" tone="muted" />
    return (
      <ListRow
        {...describe(item)}
        role={multiple ? "checkbox" : "radio"}
        aria-checked={checked}
        end={multiple ? box : checked && <Icon name="check" />}
        onPress={() => {
          onSelect(item)
          if (!multiple) sheet.onClose()
        }}
      />
    )
  }

  const noMatches = <EmptyState icon="search" title={t("common.noMatches.title")} />
  return (
    <Sheet
      {...sheet}
      holds="list"
      footer={
        multiple && <Button label={t("common.done")} onPress={sheet.onClose} className="grow" />
      }
    >
      {search && <SearchInput label={t("common.search")} {...search} className="mx-4 my-2" />}
      <PagedRows list={list} renderRow={renderRow} empty={(!search?.value && empty) || noMatches} />
    </Sheet>
  )
}
