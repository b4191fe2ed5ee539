import { type ActionItem, effectiveEdits, newActionItemSchema } from "@jawla/domain"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { FollowUpForm } from "@/components/follow-ups/follow-up-form"
import { useActionItemActions } from "@/hooks/use-action-items"
import { useDraftForm } from "@/hooks/use-draft-form"

interface EditItemFormProps {
  item: ActionItem
}

/** Saves only what was changed here, so that another person's edit in the meantime stays. */
export function EditItemForm({ item }: EditItemFormProps) {
  const { t } = useTranslation()
  const { edit } = useActionItemActions()
  const [asOpened] = useState(() => newActionItemSchema.parse(item))
  const form = useDraftForm({
    name: `action-item-${item.id}`,
    schema: newActionItemSchema,
    defaultValues: asOpened,
  })
  return (
    <FollowUpForm
      form={form}
      type="action_item"
      title={t("actionItems.edit")}
      known={item}
      savedMessage={t("followUps.saved")}
      onSave={(values, { assignee }) =>
        edit(item.id, effectiveEdits(asOpened, values), { assignee: assignee ?? undefined })
      }
    />
  )
}
