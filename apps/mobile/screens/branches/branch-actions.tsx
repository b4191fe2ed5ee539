import type { Branch } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { ConnectionNotice } from "@/components/manage/connection-notice"
import { ServerAction } from "@/components/manage/server-action"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { useChangeBranch } from "@/hooks/use-branches"
import { useStack } from "@/hooks/use-stack"

interface BranchActionsProps {
  branch: Pick<Branch, "id" | "active">
}

/** What operations do next with a branch: visit it, or bring it back. */
export function BranchActions({ branch: { id, active } }: BranchActionsProps) {
  const { t } = useTranslation()
  const stack = useStack()
  const change = useChangeBranch()
  return (
    <>
      <ConnectionNotice />
      {active ? (
        <Button
          variant="secondary"
          icon="calendar"
          label={t("visits.schedule.action")}
          onPress={() => stack.navigate("VisitForm", { branchId: id })}
        />
      ) : (
        <Notice message={t("branches.reactivate.notice")}>
          <ServerAction
            size="sm"
            label={t("branches.reactivate.action")}
            run={() => change({ id, active: true })}
            done={t("branches.reactivate.done")}
          />
        </Notice>
      )}
    </>
  )
}

export function DeactivateBranch({ branch: { id } }: BranchActionsProps) {
  const { t } = useTranslation()
  const change = useChangeBranch()
  return (
    <ServerAction
      variant="outline"
      icon="slash"
      label={t("branches.deactivate.action")}
      confirm={{
        title: t("branches.deactivate.title"),
        message: t("branches.deactivate.message"),
        confirmLabel: t("branches.deactivate.confirm"),
      }}
      run={() => change({ id, active: false })}
      done={t("branches.deactivate.done")}
    />
  )
}
