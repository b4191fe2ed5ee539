import { createDrawerNavigator } from "@react-navigation/drawer"
import { getFocusedRouteNameFromRoute, type Route } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Platform } from "react-native"
import { PhotoHost } from "@/components/photos/photo-host"
import { FormatContext } from "@/context/format"
import { useLanguage } from "@/context/language"
import { useProfile } from "@/context/session"
import { usePalette } from "@/hooks/use-palette"
import { useToday } from "@/hooks/use-today"
import { useWidthClass } from "@/hooks/use-width-class"
import { createFormatter } from "@/lib/format"
import type { RouteName } from "@/lib/routes"
import { WIDTHS } from "@/lib/theme"
import { MainStack } from "@/navigation/main-stack"
import { Menu, type MenuForm } from "@/navigation/menu"

const Drawer = createDrawerNavigator<{ Main: undefined }>()

const FULL_WIDTH_SCREENS: RouteName[] = ["Runner", "TemplateEditor"]
const MENU_FORMS = { compact: "sliding", medium: "rail", expanded: "permanent" } as const

/** The signed-in app: one stack of screens, beside a menu whose form follows the window's width. */
export function MainDrawer() {
  const { t } = useTranslation()
  const palette = usePalette()
  const widthClass = useWidthClass()
  const { locale } = useLanguage()
  const timeZone = useProfile().organization.time_zone
  const today = useToday()

  function menuForm(route: Partial<Route<string>> = {}): MenuForm {
    const screen = getFocusedRouteNameFromRoute(route)
    return FULL_WIDTH_SCREENS.some((name) => name === screen) ? "sliding" : MENU_FORMS[widthClass]
  }

  return (
    <FormatContext value={createFormatter(locale, timeZone, today)}>
      <Drawer.Navigator
        drawerContent={(props) => <Menu {...props} form={menuForm(props.state.routes[0])} />}
        screenOptions={({ route }) => {
          const form = menuForm(route)
          return {
            headerShown: false,
            drawerType: form === "sliding" ? "front" : "permanent",
            // A browser mirrors the row that holds a permanent drawer, so there "left" is the start.
            drawerPosition: form !== "sliding" && Platform.OS === "web" ? "left" : undefined,
            drawerStyle: {
              width: form === "rail" ? WIDTHS.rail : WIDTHS.drawer,
              borderLeftWidth: 0,
              borderRightWidth: 0,
            },
            // On both platforms a swipe from the edge means Back.
            swipeEdgeWidth: 0,
            overlayColor: palette.scrim,
            overlayAccessibilityLabel: t("navigation.closeMenu"),
          }
        }}
      >
        <Drawer.Screen name="Main" component={MainStack} />
      </Drawer.Navigator>
      <PhotoHost />
    </FormatContext>
  )
}
