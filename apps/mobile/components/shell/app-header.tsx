import { DrawerActions, useNavigationState, useRoute } from "@react-navigation/native"
import { type ReactNode, use } from "react"
import { useTranslation } from "react-i18next"
import { SyncPill } from "@/components/sync/sync-pill"
import { Header } from "@/components/ui/header"
import { IconButton } from "@/components/ui/icon-button"
import { DetailPaneContext } from "@/components/ui/list-detail"
import { useStack } from "@/hooks/use-stack"
import { useSystemBack } from "@/hooks/use-system-back"
import { useWidthClass } from "@/hooks/use-width-class"

interface AppHeaderProps {
  title: string
  subtitle?: string
  /** One or two icon buttons. */
  actions?: ReactNode
}

export function AppHeader({ title, subtitle, actions }: AppHeaderProps) {
  const pane = use(DetailPaneContext)
  const besideList = pane?.close === null
  return (
    <Header
      title={title}
      subtitle={subtitle}
      start={!besideList && <WayOut closePane={pane?.close} />}
      end={
        <>
          {!besideList && <SyncPill />}
          {actions}
        </>
      }
    />
  )
}

/** Back where there is somewhere to go back to; otherwise the menu, unless it is already in view. */
function WayOut({ closePane }: { closePane?: (() => void) | null }) {
  const { t } = useTranslation()
  const stack = useStack()
  const { key, name } = useRoute()
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key)
  const menuIsHidden = useWidthClass() === "compact"
  // Android's Back passes through Home before it leaves the app.
  useSystemBack(isFirst && name !== "Home" && !closePane ? () => stack.replace("Home") : null)

  if (closePane || !isFirst) {
    return (
      <IconButton
        icon="arrow-left"
        label={t("common.back")}
        onPress={closePane ?? (() => stack.goBack())}
      />
    )
  }
  if (!menuIsHidden) return null
  return (
    <IconButton
      icon="menu"
      label={t("navigation.menu")}
      onPress={() => stack.dispatch(DrawerActions.openDrawer())}
    />
  )
}
