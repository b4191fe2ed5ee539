import { Stack } from "@/navigation/stack"
import { BranchFormScreen } from "@/screens/branches/branch-form-screen"
import { BranchScreen } from "@/screens/branches/branch-screen"
import { BranchesScreen } from "@/screens/branches/branches-screen"

export const branchScreens = (
  <>
    <Stack.Screen name="Branches" component={BranchesScreen} />
    <Stack.Screen name="Branch" component={BranchScreen} />
    <Stack.Screen name="BranchForm" component={BranchFormScreen} />
  </>
)
