import { useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BranchSheet } from "@/components/pickers/branch-sheet"
import { Chip } from "@/components/ui/chips"
import type { BoundField } from "@/components/ui/field"
import { PickerField } from "@/components/ui/picker-field"
import { useFormat } from "@/context/format"
import { useNamedBranches } from "@/hooks/use-named-branches"

/** The chosen branches show as chips, which is also how an inactive one is taken away. */
export function BranchesField<Values extends FieldValues, Output>({
  control,
  name,
  ...labels
}: BoundField<Values, Output>) {
  const { t } = useTranslation()
  const format = useFormat()
  const { field, fieldState } = useController({ control, name })
  const [open, setOpen] = useState(false)
  const ids: string[] = field.value
  const { branches, left, loadMore } = useNamedBranches(ids)

  function toggle({ id }: { id: string }) {
    field.onChange(ids.includes(id) ? ids.filter((other) => other !== id) : [id, ...ids])
  }

  return (
    <View>
      <PickerField
        {...labels}
        value={ids.length > 0 ? t("branches.picker.chosen", { count: ids.length }) : null}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {branches.map((branch) => (
          <Chip
            key={branch.id}
            endIcon="x"
            label={format.localized(branch, "name")}
            onPress={() => toggle(branch)}
          />
        ))}
        {left > 0 && (
          <Chip label={t("branches.picker.more", { number: left })} onPress={loadMore} />
        )}
      </View>
      <BranchSheet
        multiple
        open={open}
        title={labels.label}
        selectedIds={ids}
        onSelect={toggle}
        onClose={() => setOpen(false)}
      />
    </View>
  )
}
