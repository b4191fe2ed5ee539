import { useState } from "react"
import type { DefaultValues, FieldValues } from "react-hook-form"
import { useServices } from "@/context/services"
import { useDraftForm } from "@/hooks/use-draft-form"

type DraftOptions<Input extends FieldValues, Values> = Parameters<
  typeof useDraftForm<Input, Values>
>[0]

interface RecordFormOptions<Input extends FieldValues, Values> extends Omit<
  DraftOptions<Input, Values>,
  "defaultValues"
> {
  /** The record to edit. Without one, the form creates a record. */
  record: NoInfer<Values> | undefined
  blank: NoInfer<Omit<Values, "id">>
  create: (values: NoInfer<Values>) => Promise<NoInfer<Values>>
  /** Its fields are those that can still be changed once the record exists. */
  changeSchema: { shape: object }
  change: (edits: NoInfer<Partial<Values>> & { id: string }) => Promise<unknown>
}

function editsTo<Values extends object>(record: Values, values: Values): Partial<Values> {
  const edits: Partial<Values> = {}
  for (const field in values) {
    const same = JSON.stringify(values[field]) === JSON.stringify(record[field])
    if (!same) edits[field] = values[field]
  }
  return edits
}

/** A form that creates or edits a record on the server. */
export function useRecordForm<Input extends FieldValues, Values extends Input & { id: string }>({
  name,
  record,
  blank,
  create,
  changeSchema,
  change,
  ...options
}: RecordFormOptions<Input, Values>) {
  const { newId } = useServices()
  const [freshId] = useState(newId)
  const [opened] = useState(() => record && options.schema.parse(record))
  const form = useDraftForm<Input, Values>({
    ...options,
    name: `${name}-${record?.id ?? "new"}`,
    defaultValues: (opened ?? { ...blank, id: freshId }) as DefaultValues<Input>,
  })

  /** Sends only what was edited here, so that a colleague's change to another field stands. */
  async function save(values: Values) {
    // After a lost reply, a create answers with what it stored then, without any later correction.
    const edits = editsTo(opened ?? (await create(values)), values)
    const fields = Object.keys(edits)
    if (!opened && fields.some((field) => !(field in changeSchema.shape))) {
      const another = { ...values, id: newId() }
      form.reset(another, { keepDefaultValues: true })
      form.keep()
      await create(another)
    } else if (fields.length > 0) {
      await change({ ...edits, id: values.id })
    }
  }

  return { form, save }
}
