import { type Branch, canAdminister } from "@jawla/domain"
import { useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ConnectionNotice } from "@/components/manage/connection-notice"
import { RecordHeading } from "@/components/manage/record-heading"
import { AppHeader } from "@/components/shell/app-header"
import { Badge } from "@/components/ui/badge"
import { Fact } from "@/components/ui/fact"
import { IconButton } from "@/components/ui/icon-button"
import { QueryState } from "@/components/ui/query-state"
import { Screen } from "@/components/ui/screen"
import { ScrollBody } from "@/components/ui/scroll-body"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useBranch } from "@/hooks/use-branches"
import { useStack } from "@/hooks/use-stack"
import type { ScreenProps } from "@/lib/routes"
import { DeactivateBranch, ReactivateBranch } from "@/screens/branches/branch-actions"
import { BranchOpenWork } from "@/screens/branches/branch-open-work"
import { BranchTrend } from "@/screens/branches/branch-trend"
import { BranchVisits } from "@/screens/branches/branch-visits"

export function BranchScreen({ route }: ScreenProps<"Branch">) {
  return <BranchDetail id={route.params.id} />
}

export function BranchDetail({ id }: { id: string }) {
  const { t } = useTranslation()
  const stack = useStack()
  const query = useBranch(id)
  const mayEdit = canAdminister(useProfile()) && query.data !== undefined
  return (
    <Screen>
      <AppHeader
        title={t("branches.one")}
        actions={
          mayEdit && (
            <IconButton
              icon="edit-2"
              label={t("branches.edit")}
              onPress={() => stack.navigate("BranchForm", { id })}
            />
          )
        }
      />
      <QueryState query={query}>{(branch) => <BranchPage branch={branch} />}</QueryState>
    </Screen>
  )
}

function BranchPage({ branch }: { branch: Branch }) {
  const { t } = useTranslation()
  const format = useFormat()
  const client = useQueryClient()
  const administers = canAdminister(useProfile())
  return (
    <ScrollBody onRefresh={() => client.refetchQueries({ type: "active" })}>
      <View className="gap-2">
        <RecordHeading
          title={format.localized(branch, "name")}
          facts={format.facts(branch.code, branch.city)}
        >
          {!branch.active && <Badge label={t("branches.inactive")} />}
        </RecordHeading>
        <Fact
          label={t("branches.fields.manager")}
          value={branch.manager?.display_name ?? t("branches.noManager")}
          tone={branch.manager ? "default" : "muted"}
        />
      </View>
      {administers && <ConnectionNotice />}
      {administers && !branch.active && <ReactivateBranch id={branch.id} />}
      <BranchTrend branch={branch} />
      <BranchVisits branchId={branch.id} maySchedule={administers && branch.active} />
      <BranchOpenWork branchId={branch.id} />
      {administers && branch.active && <DeactivateBranch id={branch.id} />}
    </ScrollBody>
  )
}
