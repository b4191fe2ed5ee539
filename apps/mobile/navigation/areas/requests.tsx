import { Stack } from "@/navigation/stack"
import { RequestFormScreen } from "@/screens/requests/request-form-screen"
import { RequestScreen } from "@/screens/requests/request-screen"
import { RequestsScreen } from "@/screens/requests/requests-screen"

export const requestScreens = (
  <>
    <Stack.Screen name="Requests" component={RequestsScreen} />
    <Stack.Screen name="Request" component={RequestScreen} />
    <Stack.Screen name="RequestForm" component={RequestFormScreen} />
  </>
)
