import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { FollowUpStatus } from "@/components/follow-ups/status-badge"
import { BranchFilter } from "@/components/pickers/branch-filter"
import { Chips, type Choice } from "@/components/ui/chips"
import { Field } from "@/components/ui/field"
import { useFormat } from "@/context/format"
import { useBranchLabel } from "@/hooks/use-labels"

export interface ListFilter {
  name: string
  /** What it is set to, in words; null while it is not in use. */
  setting: string | null
  control: ReactElement
  clear(): void
}

type OnChange<Value> = (value: Value | undefined) => void

/** The option whose value is undefined is the one that the list starts with. */
export function choiceFilter<Value>(
  name: string,
  options: Choice<NoInfer<Value> | undefined>[],
  value: Value | undefined,
  onChange: OnChange<NoInfer<Value>>,
): ListFilter {
  // Compared as text, since a list of statuses comes back from a route as a new array.
  const chosen = options.find((option) => String(option.value) === String(value))
  return {
    name,
    setting: value === undefined ? null : (chosen?.label ?? name),
    clear: () => onChange(undefined),
    control: (
      <Field key={name} label={name}>
        <Chips
          label={name}
          options={options}
          value={chosen ? chosen.value : null}
          onChange={onChange}
        />
      </Field>
    ),
  }
}

interface StatusChoices<Status> {
  /** They come before the choices that every list has. */
  widest: Choice<Status[] | undefined>[]
  outstanding: readonly Status[]
  each: readonly Status[]
}

export function useStatusFilter<Status extends FollowUpStatus>(
  { widest, outstanding, each }: StatusChoices<Status>,
  value: Status[] | undefined,
  onChange: OnChange<Status[]>,
): ListFilter {
  const { t } = useTranslation()
  const nameOf = (status: FollowUpStatus) => t(`followUps.statuses.${status}`)
  const options = [
    ...widest,
    { value: [...outstanding], label: t("followUps.filters.outstanding") },
    ...each.map((status) => ({ value: [status], label: nameOf(status) })),
  ]
  return choiceFilter(t("followUps.fields.status"), options, value, onChange)
}

export function useBranchFilter(value: string | undefined, onChange: OnChange<string>): ListFilter {
  const { t } = useTranslation()
  const format = useFormat()
  const branch = useBranchLabel(value)
  const name = t("followUps.fields.branch")
  const setting = branch ? format.localized(branch, "name") : name
  return {
    name,
    setting: value ? setting : null,
    clear: () => onChange(undefined),
    control: <BranchFilter key={name} value={value} onChange={onChange} />,
  }
}
