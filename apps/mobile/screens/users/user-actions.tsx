import type { User } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { ServerAction } from "@/components/manage/server-action"
import { Notice } from "@/components/ui/notice"
import { useProfile } from "@/context/session"
import { useChangeUser, useInviteAgain } from "@/hooks/use-users"

interface UserActionProps {
  user: User
}

/** Why this user cannot sign in, and the way to let them. Nothing if they can. */
export function AccessNotice({ user: { id, email, active, invitation_pending } }: UserActionProps) {
  const { t } = useTranslation()
  const change = useChangeUser()
  const inviteAgain = useInviteAgain()
  if (!active) {
    return (
      <Notice message={t("users.reactivate.notice")}>
        <ServerAction
          size="sm"
          label={t("users.reactivate.action")}
          run={() => change({ id, active: true })}
          done={t("users.reactivate.done")}
        />
      </Notice>
    )
  }
  if (!invitation_pending) return null
  return (
    <Notice icon="mail" message={t("users.invite.pending")}>
      <ServerAction
        size="sm"
        label={t("users.invite.resend")}
        run={() => inviteAgain(id)}
        done={t("users.invite.sent", { email })}
      />
    </Notice>
  )
}

export function DeactivateUser({ user: { id, display_name } }: UserActionProps) {
  const { t } = useTranslation()
  const change = useChangeUser()
  const isMe = useProfile().id === id
  return (
    <ServerAction
      variant="outline"
      icon="slash"
      label={t("users.deactivate.action")}
      confirm={{
        title: t("users.deactivate.title", { name: display_name }),
        message: t(isMe ? "users.deactivate.ownMessage" : "users.deactivate.message"),
        confirmLabel: t("users.deactivate.confirm"),
      }}
      run={() => change({ id, active: false })}
      done={t("users.deactivate.done")}
    />
  )
}
