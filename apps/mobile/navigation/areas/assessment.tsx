import { Stack } from "@/navigation/stack"
import { UnbuiltScreen } from "@/navigation/unbuilt-screen"

export const assessmentScreens = (
  <>
    <Stack.Screen name="Runner" component={UnbuiltScreen} />
    <Stack.Screen name="Summary" component={UnbuiltScreen} />
  </>
)
