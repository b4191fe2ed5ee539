import { Stack } from "@/navigation/stack"
import { AskForCodeScreen } from "@/screens/account/ask-for-code-screen"
import { CreateOrganizationScreen } from "@/screens/account/create-organization-screen"
import { SetPasswordScreen } from "@/screens/account/set-password-screen"
import { SignInScreen } from "@/screens/account/sign-in-screen"

export function AccountStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="AskForCode" component={AskForCodeScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      <Stack.Screen name="CreateOrganization" component={CreateOrganizationScreen} />
    </Stack.Navigator>
  )
}
