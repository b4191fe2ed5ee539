import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppHeader } from "@/components/shell/app-header"
import { LanguageSwitch } from "@/components/shell/language-switch"
import { Column, Columns } from "@/components/ui/columns"
import { Fact } from "@/components/ui/fact"
import { Screen } from "@/components/ui/screen"
import { ScrollBody } from "@/components/ui/scroll-body"
import { Section } from "@/components/ui/section"
import { useProfile } from "@/context/session"
import { QueueSection } from "@/screens/settings/queue-section"
import { SignOutButton } from "@/screens/settings/sign-out-button"

export function SettingsScreen() {
  const { t } = useTranslation()
  const profile = useProfile()
  return (
    <Screen>
      <AppHeader title={t("navigation.Settings")} />
      <ScrollBody>
        <Columns>
          <Column>
            <Section title={t("settings.language")}>
              <LanguageSwitch />
            </Section>
            <QueueSection />
          </Column>
          <Column>
            <Section title={t("settings.account")}>
              <View>
                <Fact label={t("settings.name")} value={profile.display_name} />
                <Fact label={t("account.email")} value={profile.email} />
                <Fact label={t("settings.role")} value={t(`common.roles.${profile.role}`)} />
                <Fact label={t("settings.organization")} value={profile.organization.name} />
              </View>
            </Section>
            <SignOutButton />
          </Column>
        </Columns>
      </ScrollBody>
    </Screen>
  )
}
