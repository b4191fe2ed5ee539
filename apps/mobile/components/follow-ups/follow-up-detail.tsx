import {
  followUpAbilities,
  type FollowUpType,
  type PersonLabel,
  type Workflow,
} from "@jawla/domain"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FollowUpBody } from "@/components/follow-ups/follow-up-body"
import type { FollowUpView } from "@/components/follow-ups/follow-up-marks"
import { AppHeader } from "@/components/shell/app-header"
import { IconButton } from "@/components/ui/icon-button"
import { QueryState } from "@/components/ui/query-state"
import { Screen } from "@/components/ui/screen"
import { useProfile } from "@/context/session"
import type { Loadable } from "@/hooks/use-api"

interface FollowUpDetailProps<State extends Pick<FollowUpView, "status">> {
  type: FollowUpType
  title: string
  query: Loadable<NoInfer<State> & FollowUpView>
  workflow: Workflow<State>
  actions: {
    edit(
      id: string,
      edits: { assignee_id: string },
      labels: { assignee: PersonLabel },
    ): Promise<void>
    move(id: string, status: State["status"]): Promise<void>
  }
  onEdit: () => void
  /** What only this kind of record has. It is drawn after the facts. */
  children?: ReactNode
}

/** An item's or a request's screen. Its workflow decides which controls this user gets. */
export function FollowUpDetail<State extends Pick<FollowUpView, "status">>({
  type,
  title,
  query,
  workflow,
  actions,
  onEdit,
  children,
}: FollowUpDetailProps<State>) {
  const { t } = useTranslation()
  const profile = useProfile()
  const abilitiesOn = (record: State) => followUpAbilities(workflow, profile, record)

  function renderRecord(record: State & FollowUpView) {
    const can = abilitiesOn(record)
    const assign = (assignee: PersonLabel) =>
      actions.edit(record.id, { assignee_id: assignee.id }, { assignee })
    return (
      <FollowUpBody
        key={record.id}
        type={type}
        record={record}
        can={can}
        onRefresh={query.refresh}
        onAssign={can.edit ? assign : undefined}
        onMove={(status) => actions.move(record.id, status)}
      >
        {children}
      </FollowUpBody>
    )
  }

  const editable = query.data && abilitiesOn(query.data).edit
  return (
    <Screen>
      <AppHeader
        title={title}
        actions={editable && <IconButton icon="edit-2" label={t("common.edit")} onPress={onEdit} />}
      />
      <QueryState query={query}>{renderRecord}</QueryState>
    </Screen>
  )
}
