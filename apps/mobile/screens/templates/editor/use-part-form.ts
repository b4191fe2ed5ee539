import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useEffectEvent } from "react"
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from "react-hook-form"
import type * as z from "zod"
import { useShallow } from "zustand/react/shallow"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"

// A sortable list keeps a new row off screen until it has measured it.
const FOCUS_DELAY_MS = 150

interface PartFormOptions<Input extends FieldValues, Output> {
  partId: string
  schema: z.ZodType<Output, Input>
  defaultValues: NoInfer<DefaultValues<Input>>
  onEdit: (values: NoInfer<Input>) => void
}

/** The form of the heading, a section's title or one criterion. It writes through to the draft. */
export function usePartForm<Input extends FieldValues, Output>({
  partId,
  schema,
  defaultValues,
  onEdit,
}: PartFormOptions<Input, Output>) {
  const { focusTaken } = useEditor()
  const { control, subscribe, setError, clearErrors, setFocus } = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    mode: "onChange",
    defaultValues,
  })
  const faults = useEditorState(
    useShallow((state) => state.faults.filter((fault) => fault.partId === partId)),
  )
  const focusOn = useEditorState(({ focus }) => (focus?.partId === partId ? focus.field : null))

  const edit = useEffectEvent(onEdit)
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === "change" && edit({ ...values }),
      }),
    [subscribe],
  )

  // The draft is checked by the schema that this form's is cut from, so the fields are the same.
  useEffect(() => {
    for (const { field, message } of faults) setError(field as FieldPath<Input>, { message })
    return () => clearErrors(faults.map(({ field }) => field as FieldPath<Input>))
  }, [faults, setError, clearErrors])

  useEffect(() => {
    if (!focusOn) return
    const timer = setTimeout(() => {
      setFocus(focusOn as FieldPath<Input>)
      focusTaken()
    }, FOCUS_DELAY_MS)
    return () => clearTimeout(timer)
  }, [focusOn, setFocus, focusTaken])

  return control
}
