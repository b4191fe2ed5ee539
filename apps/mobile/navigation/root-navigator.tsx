import { DeadEnd } from "@/components/shell/dead-end"
import { useAccount, useSession } from "@/context/session"
import { AccountStack } from "@/navigation/account-stack"
import { MainDrawer } from "@/navigation/main-drawer"
import { RememberingContainer } from "@/navigation/remembering-container"

export function RootNavigator() {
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
