// Writes a device that holds every kind of unsent work to the file named on the command line.
import { writeFile } from "node:fs/promises"
import { axiosAdapter } from "../../../stand-ins/axios-adapter"
import { createLink } from "../../../stand-ins/link"
import { createMemoryServer } from "../../../stand-ins/memory-server/server"
import { drawPhoto } from "../../../support/photos"
import { inProcess } from "../../../support/target"
import { createPhone } from "../../support/phone"
import { followUpScreen, runnerScreen } from "../../support/screens"
import { ITEM_ID, REQUEST_ID, setScene } from "./scene"
import { snapshotOf } from "./snapshot"

const photo = () => drawPhoto({ width: 8, height: 8 })

const server = createMemoryServer()
const { branch, inspector, template, visit } = await setScene(inProcess(server))
const link = createLink(server)
const phone = createPhone({ adapter: axiosAdapter(link) })
await phone.signIn(inspector)
await phone.workspace.sync.newRound()
link.fault = "offline"

const runner = runnerScreen(phone, visit, template)
await runner.start()
runner.answer(0, { value: "pass" })
runner.answer(1, { value: "fail", observation: "حرارة الفريزر -8°C" })
runner.answer(2, { rating: 4 })
await runner.addPhotos(1, await photo(), await photo())
await runner.removePhoto(runner.photosAt(1)[0].id)
const item = await runner.raiseItem(1, { id: ITEM_ID })
await item.move("in_progress")
await item.comment("The technician is on his way")
await runner.submit()

const request = followUpScreen(phone, "request", REQUEST_ID)
await request.addPhotos(await photo())
await request.create({ branch })
await request.edit({ title: "Repaint the back door" })

await phone.workspace.close()
await writeFile(process.argv[2], `${JSON.stringify(snapshotOf(phone), null, 2)}\n`, { flag: "wx" })
