import { Stack } from "@/navigation/stack"
import { ActionItemFormScreen } from "@/screens/action-items/action-item-form-screen"
import { ActionItemScreen } from "@/screens/action-items/action-item-screen"
import { ActionItemsScreen } from "@/screens/action-items/action-items-screen"

export const actionItemScreens = (
  <>
    <Stack.Screen name="ActionItems" component={ActionItemsScreen} />
    <Stack.Screen name="ActionItem" component={ActionItemScreen} />
    <Stack.Screen name="ActionItemForm" component={ActionItemFormScreen} />
  </>
)
