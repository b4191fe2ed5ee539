import { useSafeAreaInsets } from "react-native-safe-area-context"
import { CrashBoundary } from "@/components/shell/crash-boundary"
import { DeadEnd } from "@/components/shell/dead-end"
import { DirectedView } from "@/components/ui/directed-view"
import { ToastHost } from "@/components/ui/toast"
import { useServices } from "@/context/services"
import { useAccount, useSession } from "@/context/session"
import { AccountStack } from "@/navigation/account-stack"
import { MainDrawer } from "@/navigation/main-drawer"
import { RememberingContainer } from "@/navigation/remembering-container"

export function RootNavigator() {
  const { crashes } = useServices()
  const { left, right } = useSafeAreaInsets()

  return (
    // The same on both sides, since a mirrored phone swaps left and right but its notch stays put.
    <DirectedView
      className="flex-1 overflow-hidden"
      style={{ marginHorizontal: Math.max(left, right) }}
    >
      <CrashBoundary onCrash={(code) => crashes.reportError(code)}>
        <SessionScreens />
      </CrashBoundary>
      <ToastHost />
    </DirectedView>
  )
}

function SessionScreens() {
  const session = useSession()
  const account = useAccount()

  switch (session.status) {
    case "opening":
      return null
    case "unreadable":
      return <DeadEnd reason="unreadable" onRetry={() => void account.open()} />
    case "signed_out":
      return (
        <RememberingContainer key="signed-out">
          <AccountStack />
        </RememberingContainer>
      )
    case "signed_in":
      return (
        <RememberingContainer key={session.profile.id}>
          <MainDrawer />
        </RememberingContainer>
      )
  }
}
