import { canAdminister } from "@jawla/domain"
import { type DrawerContentComponentProps, useDrawerStatus } from "@react-navigation/drawer"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Logo } from "@/components/shell/logo"
import { Text } from "@/components/ui/text"
import { useProfile } from "@/context/session"
import { cn } from "@/lib/cn"
import { DrawerEntry, RailEntry } from "@/navigation/menu-entry"
import { navigationRoot } from "@/navigation/stack"

const everyone = () => true

const AREAS = [
  { name: "Home", icon: "home", isFor: everyone },
  { name: "Visits", icon: "clipboard", isFor: everyone },
  { name: "ActionItems", icon: "flag", isFor: everyone },
  { name: "Requests", icon: "tool", isFor: everyone },
  { name: "Branches", icon: "map-pin", isFor: everyone },
  { name: "Templates", icon: "file-text", isFor: canAdminister },
  { name: "Users", icon: "users", isFor: canAdminister },
  { name: "Settings", icon: "settings", isFor: everyone },
] as const

export type MenuForm = "sliding" | "rail" | "permanent"

interface MenuProps extends DrawerContentComponentProps {
  form: MenuForm
}

export function Menu({ form, state, navigation }: MenuProps) {
  const { t } = useTranslation()
  const profile = useProfile()
  const { top, bottom } = useSafeAreaInsets()
  const shut = useDrawerStatus() === "closed" && form === "sliding"
  const stack = state.routes[0]?.state
  const areasOpen = stack?.routes.filter((route) => AREAS.some(({ name }) => name === route.name))
  const current = areasOpen?.at(-1)?.name ?? "Home"
  const Entry = form === "rail" ? RailEntry : DrawerEntry

  function open(name: string) {
    navigation.closeDrawer()
    navigationRoot.reset({ routes: [{ name }] })
  }

  return (
    <ScrollView
      role="navigation"
      aria-label={t("navigation.menu")}
      // A browser's Tab key would otherwise walk through it off screen.
      className={cn("border-border", form !== "sliding" && "border-e", shut && "web:invisible")}
      contentContainerStyle={{ flexGrow: 1, gap: 4, paddingTop: top, paddingBottom: bottom }}
    >
      <View
        className={cn(
          "flex-row items-center gap-3 py-4",
          form === "rail" ? "justify-center" : "px-5",
        )}
      >
        <Logo size={36} />
        {form !== "rail" && (
          <Caption title={t("common.appName")} detail={profile.organization.name} />
        )}
      </View>
      {AREAS.filter(({ isFor }) => isFor(profile)).map(({ name, icon }) => (
        <Entry
          key={name}
          icon={icon}
          label={t(`navigation.${name}`)}
          current={name === current}
          onPress={() => open(name)}
        />
      ))}
      {form !== "rail" && (
        <View className="mx-6 mt-auto flex-row border-t border-border py-4">
          <Caption title={profile.display_name} detail={t(`common.roles.${profile.role}`)} />
        </View>
      )}
    </ScrollView>
  )
}

function Caption({ title, detail }: { title: string; detail: string }) {
  return (
    <View className="flex-1">
      <Text numberOfLines={1} className="font-semibold">
        {title}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {detail}
      </Text>
    </View>
  )
}
