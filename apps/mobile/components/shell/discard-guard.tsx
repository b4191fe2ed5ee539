import { useEffect } from "react"
import { type FieldValues, useFormState } from "react-hook-form"
import { LeaveGuard } from "@/components/shell/leave-guard"
import type { DraftForm } from "@/hooks/use-draft-form"
import { useStack } from "@/hooks/use-stack"

export interface DiscardGuardProps<Values extends FieldValues, Output> {
  form: DraftForm<Values, Output>
  /** There is unsaved work outside the form's fields, such as photos. */
  alsoDirty?: boolean
  onDiscard?: () => void
}

/** A form's `LeaveGuard`. Its draft goes when the screen does. */
export function DiscardGuard<Values extends FieldValues, Output>({
  form,
  alsoDirty = false,
  onDiscard,
}: DiscardGuardProps<Values, Output>) {
  const stack = useStack()
  const { isDirty } = useFormState({ control: form.control })
  const unsaved = isDirty || alsoDirty
  const { forgetDraft } = form

  // A draft left behind by an unchanged form would one day hide the record's newer values.
  useEffect(
    () => (unsaved ? undefined : stack.addListener("beforeRemove", forgetDraft)),
    [unsaved, stack, forgetDraft],
  )

  function discard() {
    onDiscard?.()
    form.discard()
  }

  return <LeaveGuard unsaved={unsaved} isSaving={() => form.isSaving()} onDiscard={discard} />
}
