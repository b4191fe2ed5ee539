import { newCommentSchema } from "@jawla/domain"
import { useDraftForm } from "@/hooks/use-draft-form"

const schema = newCommentSchema.pick({ body: true })

export type CommentForm = ReturnType<typeof useCommentForm>

/** A half-written comment is still here when the user comes back to its item or request. */
export function useCommentForm(parentId: string, onSend: (body: string) => Promise<void>) {
  const form = useDraftForm({ name: `comment-${parentId}`, schema, defaultValues: { body: "" } })
  return {
    control: form.control,
    hasText: () => form.getValues("body").trim() !== "",
    send: () => form.submit(({ body }) => onSend(body).then(form.discard)),
  }
}
