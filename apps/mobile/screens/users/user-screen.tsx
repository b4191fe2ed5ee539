import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ConnectionNotice } from "@/components/manage/connection-notice"
import { RecordHeading } from "@/components/manage/record-heading"
import { AppHeader } from "@/components/shell/app-header"
import { Fact } from "@/components/ui/fact"
import { IconButton } from "@/components/ui/icon-button"
import { QueryState } from "@/components/ui/query-state"
import { Screen } from "@/components/ui/screen"
import { ScrollBody } from "@/components/ui/scroll-body"
import { useStack } from "@/hooks/use-stack"
import { useUser } from "@/hooks/use-users"
import type { ScreenProps } from "@/lib/routes"
import { AccessNotice, DeactivateUser } from "@/screens/users/user-actions"
import { UserBranches } from "@/screens/users/user-branches"
import { UserMark } from "@/screens/users/user-mark"

export function UserScreen({ route }: ScreenProps<"User">) {
  return <UserDetail id={route.params.id} />
}

export function UserDetail({ id }: { id: string }) {
  const { t } = useTranslation()
  const stack = useStack()
  const query = useUser(id)
  return (
    <Screen>
      <AppHeader
        title={t("users.one")}
        actions={
          query.data && (
            <IconButton
              icon="edit-2"
              label={t("users.edit")}
              onPress={() => stack.navigate("UserForm", { id })}
            />
          )
        }
      />
      <QueryState query={query}>
        {(user) => (
          <ScrollBody width="form" onRefresh={query.refresh}>
            <ConnectionNotice />
            <RecordHeading title={user.display_name} facts={t(`users.roleHints.${user.role}`)}>
              <UserMark user={user} />
            </RecordHeading>
            <AccessNotice user={user} />
            <View>
              <Fact label={t("users.fields.role")} value={t(`common.roles.${user.role}`)} />
              <Fact label={t("users.fields.email")} value={user.email} />
              <Fact label={t("users.fields.locale")} value={t(`common.languages.${user.locale}`)} />
            </View>
            <UserBranches user={user} />
            {user.active && <DeactivateUser user={user} />}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  )
}
