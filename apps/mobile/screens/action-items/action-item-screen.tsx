import { actionItemWorkflow, managesBranch, raisedOrAdministers } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { FindingCard } from "@/components/follow-ups/finding-card"
import { FollowUpDetail } from "@/components/follow-ups/follow-up-detail"
import { Button } from "@/components/ui/button"
import { Section } from "@/components/ui/section"
import { useProfile } from "@/context/session"
import { useActionItem, useActionItemActions } from "@/hooks/use-action-items"
import { useStack } from "@/hooks/use-stack"
import type { ScreenProps } from "@/lib/routes"
import type { ActionItemView } from "@/services/sync/views/types"

export function ActionItemScreen({ route }: ScreenProps<"ActionItem">) {
  return <ActionItemDetail key={route.params.id} id={route.params.id} />
}

export function ActionItemDetail({ id }: { id: string }) {
  const { t } = useTranslation()
  const stack = useStack()
  const query = useActionItem(id)
  const actions = useActionItemActions()
  return (
    <FollowUpDetail
      type="action_item"
      title={t("actionItems.title")}
      query={query}
      workflow={actionItemWorkflow}
      actions={actions}
      onEdit={() => stack.navigate("ActionItemForm", { id })}
    >
      {query.data && <Origin item={query.data} />}
    </FollowUpDetail>
  )
}

/** Whoever sees an item sees its finding, but not always the visit that it came from. */
function Origin({ item }: { item: ActionItemView }) {
  const { t } = useTranslation()
  const stack = useStack()
  const profile = useProfile()
  const { visit_id: id, finding } = item
  const seesVisit = raisedOrAdministers(profile, item) || managesBranch(profile, item.branch_id)
  const visitLink = id !== null && seesVisit && (
    <Button
      size="sm"
      variant={finding ? "ghost" : "secondary"}
      label={t("actionItems.openVisit")}
      endIcon="chevron-right"
      onPress={() => stack.navigate("Visit", { id })}
      className={finding ? "-me-3" : undefined}
    />
  )

  if (!finding) return visitLink
  return (
    <Section title={t("actionItems.finding")} action={visitLink}>
      <FindingCard finding={finding} />
    </Section>
  )
}
