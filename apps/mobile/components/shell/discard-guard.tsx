import { type NavigationAction, usePreventRemove } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { type FieldValues, useFormState } from "react-hook-form"
import { DiscardDialog } from "@/components/ui/discard-dialog"
import type { DraftForm } from "@/hooks/use-draft-form"
import { useStack } from "@/hooks/use-stack"

export interface DiscardGuardProps<Values extends FieldValues, Output> {
  form: DraftForm<Values, Output>
  /** There is unsaved work outside the form's fields, such as photos. */
  alsoDirty?: boolean
  onDiscard?: () => void
}

/** Asks before any way out of the screen (Back, a swipe, the menu) drops what was entered. */
export function DiscardGuard<Values extends FieldValues, Output>({
  form,
  alsoDirty = false,
  onDiscard,
}: DiscardGuardProps<Values, Output>) {
  const stack = useStack()
  const { isDirty } = useFormState({ control: form.control })
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null)

  const unsaved = isDirty || alsoDirty
  const { forgetDraft } = form

  // A draft left behind by an unchanged form would one day hide the record's newer values.
  useEffect(
    () => (unsaved ? undefined : stack.addListener("beforeRemove", forgetDraft)),
    [unsaved, stack, forgetDraft],
  )

  usePreventRemove(unsaved, ({ data }) => {
    if (form.isSaving()) stack.dispatch(data.action)
    else setWayOut(data.action)
  })

  function leave() {
    onDiscard?.()
    form.discard()
    if (wayOut) stack.dispatch(wayOut)
  }

  return <DiscardDialog open={wayOut !== null} onConfirm={leave} onClose={() => setWayOut(null)} />
}
