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
