import type { Page } from "@playwright/test"
import { drawPhoto } from "../../support/photos"

export interface TestFile {
  name: string
  mimeType: string
  buffer: Buffer
}

/** A picture as the gallery hands it over. No two are alike. */
export async function testPhoto(options: Parameters<typeof drawPhoto>[0] = {}): Promise<TestFile> {
  const { format = "jpeg" } = options
  return { name: `photo.${format}`, mimeType: `image/${format}`, buffer: await drawPhoto(options) }
}

export const testPhotos = (count: number) =>
  Promise.all(Array.from({ length: count }, () => testPhoto()))

export const NOT_AN_IMAGE: TestFile = {
  name: "invoice.jpg",
  mimeType: "image/jpeg",
  buffer: Buffer.from("%PDF-1.7"),
}

/** The photo files in the browser entry's documents folder, in base 64. */
export function photosOnDevice(page: Page) {
  return page.evaluate(async () => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)))
    const documents = await resultOf(indexedDB.open("jawla-documents"))
    const files = await resultOf(documents.transaction("files").objectStore("files").getAll())
    const photos = await Promise.all(
      files.flatMap((file) => (file instanceof Blob ? file.arrayBuffer() : [])),
    )
    return photos.map((bytes) => btoa(String.fromCharCode(...new Uint8Array(bytes))))
  })
}
