import { canAdminister } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppHeader } from "@/components/shell/app-header"
import { QueryState } from "@/components/ui/query-state"
import { Screen } from "@/components/ui/screen"
import { ScrollBody } from "@/components/ui/scroll-body"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useHome } from "@/hooks/use-home"
import { HomeCounts } from "@/screens/home/home-counts"
import { HomeVisits } from "@/screens/home/home-visits"
import { IconButton } from "@/components/ui/icon-button"
import type { ScreenProps } from "@/lib/routes"

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const { t } = useTranslation()
  const format = useFormat()
  const profile = useProfile()
  const query = useHome()
  return (
    <Screen>
      <AppHeader
        title={t("navigation.Home")}
        subtitle={profile.organization.name}
        actions={
          canAdminister(profile) && (
            <IconButton
              icon="plus"
              label={t("home.newVisit")}
              onPress={() => navigation.navigate("VisitForm")}
            />
          )
        }
      />
      <QueryState query={query}>
        {(home) => (
          <ScrollBody onRefresh={query.refresh}>
            <View>
              <Text variant="small" tone="muted">
                {format.fullDate(format.today)}
              </Text>
              <Text variant="title" numberOfLines={2}>
                {t("home.greeting", { name: profile.display_name })}
              </Text>
            </View>
            <HomeCounts counts={home.counts} />
            <HomeVisits home={home} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  )
}
