import { test as setup } from "@playwright/test"
import { loadSharedSample } from "./sample"

setup("the sample chain loads", loadSharedSample)
