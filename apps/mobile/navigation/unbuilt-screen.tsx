import { useRoute } from "@react-navigation/native"
import { AppHeader } from "@/components/shell/app-header"
import { Screen } from "@/components/ui/screen"

export function UnbuiltScreen() {
  return (
    <Screen>
      <AppHeader title={useRoute().name} />
    </Screen>
  )
}
