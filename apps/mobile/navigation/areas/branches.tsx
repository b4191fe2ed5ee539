import { Stack } from "@/navigation/stack"
import { UnbuiltScreen } from "@/navigation/unbuilt-screen"

export const branchScreens = (
  <>
    <Stack.Screen name="Branches" component={UnbuiltScreen} />
    <Stack.Screen name="Branch" component={UnbuiltScreen} />
    <Stack.Screen name="BranchForm" component={UnbuiltScreen} />
  </>
)
