import { Stack } from "@/navigation/stack"
import { UnbuiltScreen } from "@/navigation/unbuilt-screen"

export const actionItemScreens = (
  <>
    <Stack.Screen name="ActionItems" component={UnbuiltScreen} />
    <Stack.Screen name="ActionItem" component={UnbuiltScreen} />
    <Stack.Screen name="ActionItemForm" component={UnbuiltScreen} />
  </>
)
