import type { Routes } from "./services"

export const recordRoutes: Routes = async () => {}
