import { newCommentSchema } from "@jawla/domain"
import { useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { TextField } from "@/components/ui/text-field"
import { useDraftForm } from "@/hooks/use-draft-form"

const schema = newCommentSchema.pick({ body: true })

interface CommentBoxProps {
  parentId: string
  onSend: (body: string) => Promise<void>
}

/** A half-written comment is still here when the user comes back to its item or request. */
export function CommentBox({ parentId, onSend }: CommentBoxProps) {
  const { t } = useTranslation()
  const form = useDraftForm({ name: `comment-${parentId}`, schema, defaultValues: { body: "" } })
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control })
  const failure = errors.root?.message
  return (
    <View className="mt-2 gap-3">
      <TextField
        control={form.control}
        name="body"
        kind="multiline"
        label={t("followUps.timeline.comment")}
      />
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Button
        variant={isDirty ? "primary" : "secondary"}
        icon="send"
        label={t("followUps.timeline.send")}
        disabled={!isDirty}
        busy={isSubmitting}
        onPress={() => form.submit(({ body }) => onSend(body).then(form.discard))}
        className="self-end"
      />
    </View>
  )
}
