import type { User } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/ui/badge"
import { useProfile } from "@/context/session"

/** Nothing for a colleague whose account is in use. */
export function UserMark({ user }: { user: User }) {
  const { t } = useTranslation()
  if (useProfile().id === user.id) return <Badge label={t("users.you")} />
  if (!user.active) return <Badge icon="slash" label={t("users.deactivated")} />
  return user.invitation_pending && <Badge tone="warning" icon="mail" label={t("users.invited")} />
}
