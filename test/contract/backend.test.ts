import { startBackend } from "../support/backend"
import { describeContract } from "./suite"

describeContract("the backend", startBackend)
