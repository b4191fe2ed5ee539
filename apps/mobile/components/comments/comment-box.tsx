import { useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { TextField } from "@/components/ui/text-field"
import type { CommentForm } from "@/hooks/use-comment-form"

interface CommentBoxProps {
  form: CommentForm
}

export function CommentBox({ form }: CommentBoxProps) {
  const { t } = useTranslation()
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
        onPress={form.send}
        className="self-end"
      />
    </View>
  )
}
