import { Stack } from "@/navigation/stack"
import { UnbuiltScreen } from "@/navigation/unbuilt-screen"

export const visitScreens = (
  <>
    <Stack.Screen name="Visits" component={UnbuiltScreen} />
    <Stack.Screen name="Visit" component={UnbuiltScreen} />
    <Stack.Screen name="VisitForm" component={UnbuiltScreen} />
  </>
)
