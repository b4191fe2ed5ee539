import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useRef } from "react"
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type * as z from "zod"
import { useDrafts } from "@/context/drafts"
import { haptics } from "@/lib/haptics"
import { AppError, type ErrorCode, errorCodeOf } from "@/services/api/app-error"

interface DraftFormOptions<Input extends FieldValues, Output> {
  /** Names the draft among this user's: `branch-new`, `branch-<id>`. */
  name: string
  schema: z.ZodType<Output, Input>
  defaultValues: NoInfer<DefaultValues<Input>>
  /** Refusals that belong beside a field: `{ duplicate_code: "code" }`. */
  fieldOf?: NoInfer<Partial<Record<ErrorCode, FieldPath<Input>>>>
}

export type DraftForm<Input extends FieldValues, Output> = ReturnType<
  typeof useDraftForm<Input, Output>
>

const withoutPassword = (values: FieldValues) => ({ ...values, password: undefined })

/** A form whose input outlives a reload, a kill and a failed save. A `password` is never kept. */
export function useDraftForm<Input extends FieldValues, Output>({
  name,
  schema,
  defaultValues,
  fieldOf,
}: DraftFormOptions<Input, Output>) {
  const { t } = useTranslation()
  const drafts = useDrafts()
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues })
  const { getValues, reset, setError, subscribe } = form
  const saving = useRef(false)

  useEffect(() => {
    let untouched = true
    void drafts.read(name).then((draft) => {
      if (untouched && draft) reset({ ...getValues(), ...draft }, { keepDefaultValues: true })
    })
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, name: field }) {
        if (!field) return
        untouched = false
        drafts.keep(name, withoutPassword(values))
      },
    })
    return () => {
      untouched = false
      unsubscribe()
    }
  }, [drafts, name, getValues, reset, subscribe])

  function showFailure(error: unknown) {
    haptics.error()
    const code = errorCodeOf(error)
    const field = fieldOf?.[code]
    if (field) return setError(field, { message: t(`errors.${code}`) }, { shouldFocus: true })
    setError("root", { message: t(`errors.${code}`) })
    for (const [path, message] of Object.entries(error instanceof AppError ? error.fields : {})) {
      // The server checked the same schema, so its paths are the form's.
      setError(path as FieldPath<Input>, { message })
    }
  }

  const forgetDraft = () => drafts.forget(name)

  function markSaved() {
    reset(getValues())
    forgetDraft()
  }

  return {
    ...form,
    /** Validates, then saves. A rejection is shown on the form, and a second press is ignored. */
    async submit(save: (values: Output) => Promise<unknown>) {
      if (saving.current) return
      saving.current = true
      const saveValid = (values: Output) => save(values).then(markSaved, showFailure)
      await form
        .handleSubmit(saveValid, haptics.error)()
        .finally(() => (saving.current = false))
    },
    isSaving: () => saving.current,
    /** Stores the form now, even untouched: Android may end the app behind the camera. */
    keep() {
      drafts.keep(name, withoutPassword(getValues()))
      drafts.flushQuietly()
    },
    forgetDraft,
    discard() {
      reset(defaultValues)
      forgetDraft()
    },
  }
}
