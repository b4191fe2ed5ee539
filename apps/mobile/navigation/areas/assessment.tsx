import { Stack } from "@/navigation/stack"
import { RunnerScreen } from "@/screens/visits/runner-screen"
import { SummaryScreen } from "@/screens/visits/summary-screen"

export const assessmentScreens = (
  <>
    <Stack.Screen name="Runner" component={RunnerScreen} />
    <Stack.Screen name="Summary" component={SummaryScreen} />
  </>
)
