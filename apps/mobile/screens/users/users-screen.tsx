import { ROLES } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { AppHeader } from "@/components/shell/app-header"
import { Chips } from "@/components/ui/chips"
import { EmptyState } from "@/components/ui/empty-state"
import { Field } from "@/components/ui/field"
import { FilterSheet } from "@/components/ui/filter-sheet"
import { FloatingButton } from "@/components/ui/floating-button"
import { ListDetail } from "@/components/ui/list-detail"
import { ListRow } from "@/components/ui/list-row"
import { Notice } from "@/components/ui/notice"
import { PagedRows } from "@/components/ui/paged-rows"
import { Screen } from "@/components/ui/screen"
import { SearchInput } from "@/components/ui/search-input"
import { useFormat } from "@/context/format"
import { useSelection } from "@/hooks/use-selection"
import { useUsers } from "@/hooks/use-users"
import type { ScreenProps } from "@/lib/routes"
import { UserMark } from "@/screens/users/user-mark"
import { UserDetail } from "@/screens/users/user-screen"

export function UsersScreen({ route, navigation }: ScreenProps<"Users">) {
  const { t } = useTranslation()
  const format = useFormat()
  const selection = useSelection("User")
  const { q = "", role } = route.params ?? {}
  const list = useUsers({ q, role, locale: format.locale })
  const isAlone = !q && !role && list.items.length === 1

  return (
    <ListDetail
      selection={selection}
      renderDetail={(id) => <UserDetail id={id} />}
      placeholder={{ icon: "user", title: t("users.choose") }}
    >
      <Screen>
        <AppHeader
          title={t("navigation.Users")}
          actions={
            <FilterSheet
              inUse={role ? 1 : 0}
              onClear={() => navigation.setParams({ role: undefined })}
            >
              <Field label={t("users.fields.role")}>
                <Chips
                  label={t("users.fields.role")}
                  options={[undefined, ...ROLES].map((value) => ({
                    value,
                    label: t(value ? `common.roles.${value}` : "common.all"),
                  }))}
                  value={role}
                  onChange={(value) => navigation.setParams({ role: value })}
                />
              </Field>
            </FilterSheet>
          }
        />
        <SearchInput
          label={t("users.search")}
          value={q}
          onChange={(query) => navigation.setParams({ q: query })}
          className="mx-4 mb-2"
        />
        <PagedRows
          list={list}
          header={isAlone ? <Notice message={t("users.alone")} className="mx-4 my-2" /> : undefined}
          empty={
            <EmptyState
              icon="search"
              title={t("common.noMatches.title")}
              message={t("common.noMatches.message")}
            />
          }
          renderRow={(user) => (
            <ListRow
              title={user.display_name}
              facts={format.facts(
                t(`common.roles.${user.role}`),
                user.branch_ids.length > 0 &&
                  t("branches.picker.chosen", { count: user.branch_ids.length }),
              )}
              end={<UserMark user={user} />}
              selected={user.id === selection.selectedId}
              onPress={() => selection.select(user.id)}
            />
          )}
        />
        <FloatingButton
          label={t("users.invite.action")}
          onPress={() => navigation.navigate("UserForm")}
        />
      </Screen>
    </ListDetail>
  )
}
