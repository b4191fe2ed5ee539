import { Stack } from "@/navigation/stack"
import { UnbuiltScreen } from "@/navigation/unbuilt-screen"

export const requestScreens = (
  <>
    <Stack.Screen name="Requests" component={UnbuiltScreen} />
    <Stack.Screen name="Request" component={UnbuiltScreen} />
    <Stack.Screen name="RequestForm" component={UnbuiltScreen} />
  </>
)
