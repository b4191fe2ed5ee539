import { useTranslation } from "react-i18next"
import { ServerAction } from "@/components/manage/server-action"
import { Notice } from "@/components/ui/notice"
import { useChangeBranch } from "@/hooks/use-branches"

export function ReactivateBranch({ id }: { id: string }) {
  const { t } = useTranslation()
  const change = useChangeBranch()
  return (
    <Notice message={t("branches.reactivate.notice")}>
      <ServerAction
        size="sm"
        label={t("branches.reactivate.action")}
        run={() => change({ id, active: true })}
        done={t("branches.reactivate.done")}
      />
    </Notice>
  )
}

export function DeactivateBranch({ id }: { id: string }) {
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
      className="w-full max-w-form self-center"
    />
  )
}
