import { Stack } from "@/navigation/stack"
import { UnbuiltScreen } from "@/navigation/unbuilt-screen"

export const userScreens = (
  <>
    <Stack.Screen name="Users" component={UnbuiltScreen} />
    <Stack.Screen name="User" component={UnbuiltScreen} />
    <Stack.Screen name="UserForm" component={UnbuiltScreen} />
  </>
)
