import { oneAtATime } from "@jawla/domain"
import { throwStorageFailed } from "@/services/api/app-error"
import type { DocumentFiles } from "@/services/device/document-files"
import { decode, encode } from "./stored-format"

const EXTENSIONS = /(\.next)?\.json$/

export type JsonFolder<Data> = ReturnType<typeof openJsonFolder<Data>>

/**
 * Named values in the documents folder. A kill can cut a file short, so each value is written
 * beside its file first: at any moment one of the two is whole.
 */
export function openJsonFolder<Data>(files: DocumentFiles, folder: string) {
  const mainPath = (name: string) => `${folder}/${name}.json`
  const nextPath = (name: string) => `${folder}/${name}.next.json`
  const turns = oneAtATime()
  const inTurn = <Result>(task: () => Promise<Result>) => turns(task).catch(throwStorageFailed)

  async function readFile(path: string): Promise<Data | undefined> {
    return (await files.exists(path)) ? decode<Data>(await files.readText(path)) : undefined
  }

  return {
    names: () =>
      inTurn(async () => {
        const fileNames = await files.list(folder)
        return [...new Set(fileNames.map((fileName) => fileName.replace(EXTENSIONS, "")))]
      }),

    read: (name: string) =>
      inTurn(async () => (await readFile(nextPath(name))) ?? readFile(mainPath(name))),

    write(name: string, data: Data) {
      const text = encode(data)
      return inTurn(async () => {
        const interrupted = await readFile(nextPath(name))
        if (interrupted !== undefined) await files.writeText(mainPath(name), encode(interrupted))
        await files.writeText(nextPath(name), text)
        await files.writeText(mainPath(name), text)
        await files.remove(nextPath(name))
      })
    },

    remove: (name: string) =>
      inTurn(async () => {
        await files.remove(mainPath(name))
        await files.remove(nextPath(name))
      }),

    /** Resolves once everything asked for so far has been tried. */
    settled: () => turns(async () => {}),
  }
}
