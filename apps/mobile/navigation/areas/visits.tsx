import { Stack } from "@/navigation/stack"
import { VisitFormScreen } from "@/screens/visits/visit-form-screen"
import { VisitScreen } from "@/screens/visits/visit-screen"
import { VisitsScreen } from "@/screens/visits/visits-screen"

export const visitScreens = (
  <>
    <Stack.Screen name="Visits" component={VisitsScreen} />
    <Stack.Screen name="Visit" component={VisitScreen} />
    <Stack.Screen name="VisitForm" component={VisitFormScreen} />
  </>
)
