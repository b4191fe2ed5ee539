import { requestWorkflow } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { FollowUpDetail } from "@/components/follow-ups/follow-up-detail"
import { useRequest, useRequestActions } from "@/hooks/use-requests"
import { useStack } from "@/hooks/use-stack"
import type { ScreenProps } from "@/lib/routes"

export function RequestScreen({ route }: ScreenProps<"Request">) {
  return <RequestDetail key={route.params.id} id={route.params.id} />
}

export function RequestDetail({ id }: { id: string }) {
  const { t } = useTranslation()
  const stack = useStack()
  const query = useRequest(id)
  const actions = useRequestActions()
  return (
    <FollowUpDetail
      type="request"
      title={t(query.data ? `requests.titles.${query.data.type}` : "navigation.Requests")}
      query={query}
      workflow={requestWorkflow}
      actions={actions}
      onEdit={() => stack.navigate("RequestForm", { id })}
    />
  )
}
