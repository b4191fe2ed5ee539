import { canAdminister } from "@jawla/domain"
import { useProfile } from "@/context/session"
import { actionItemScreens } from "@/navigation/areas/action-items"
import { assessmentScreens } from "@/navigation/areas/assessment"
import { branchScreens } from "@/navigation/areas/branches"
import { requestScreens } from "@/navigation/areas/requests"
import { templateScreens } from "@/navigation/areas/templates"
import { userScreens } from "@/navigation/areas/users"
import { visitScreens } from "@/navigation/areas/visits"
import { coveredScreens } from "@/navigation/covered-screens"
import { Stack } from "@/navigation/stack"
import { HomeScreen } from "@/screens/home/home-screen"
import { SettingsScreen } from "@/screens/settings/settings-screen"

export function MainStack() {
  const administers = canAdminister(useProfile())
  return (
    <Stack.Navigator {...coveredScreens}>
      <Stack.Screen name="Home" component={HomeScreen} />
      {visitScreens}
      {assessmentScreens}
      {actionItemScreens}
      {requestScreens}
      {branchScreens}
      {administers && templateScreens}
      {administers && userScreens}
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  )
}
