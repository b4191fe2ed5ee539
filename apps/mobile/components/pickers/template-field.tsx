import { useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/empty-state"
import type { BoundField } from "@/components/ui/field"
import { PickerField } from "@/components/ui/picker-field"
import { SelectSheet } from "@/components/ui/select-sheet"
import { useFormat } from "@/context/format"
import { useKeepLabel, useTemplateLabel } from "@/hooks/use-labels"
import { useTemplateChoices } from "@/hooks/use-templates"

export function TemplateField<Values extends FieldValues, Output>({
  control,
  name,
  ...labels
}: BoundField<Values, Output>) {
  const { t } = useTranslation()
  const format = useFormat()
  const { field, fieldState } = useController({ control, name })
  const [open, setOpen] = useState(false)
  const [q, setQ] = useState("")
  const list = useTemplateChoices(q)
  const chosen = useTemplateLabel(field.value)
  const keepLabel = useKeepLabel("templates")
  return (
    <>
      <PickerField
        {...labels}
        value={chosen && format.localized(chosen, "name")}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        open={open}
        title={labels.label}
        list={list}
        selectedIds={[field.value]}
        search={{ value: q, onChange: setQ }}
        describe={(template) => ({
          title: format.localized(template, "name"),
          facts: format.facts(
            t("templates.criteria", { count: template.criterion_count }),
            t("templates.version", { version: template.version }),
          ),
        })}
        empty={
          <EmptyState
            icon="file-text"
            title={t("templates.picker.empty.title")}
            message={t("templates.picker.empty.message")}
          />
        }
        onSelect={(template) => {
          keepLabel(template)
          field.onChange(template.id)
        }}
        onClose={() => {
          setQ("")
          setOpen(false)
        }}
      />
    </>
  )
}
