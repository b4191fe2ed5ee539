import { backdrop, blot, box, line, oval, raised, readout, repeat, tiles } from "./shapes"

const STEEL = "url(#steel)"
const WALL = tiles(110, "#e9e7df", "#c4c1b6")

function cylinder(x: number, y: number, width: number, height: number, fill: string, radius = 10) {
  return box(x, y, width, height, fill, radius) + box(x, y, width, height, "url(#curve)", radius)
}

function coldRoomDoor(reading: string, faulty: boolean) {
  return [
    backdrop(STEEL),
    line("M700 -50v700", "#2c2f31", 14),
    raised(cylinder(625, 250, 34, 300, "#3b3f42", 14)),
    raised(box(90, 130, 480, 270, "#24272a", 18)),
    box(115, 155, 430, 160, "#090b0b", 8),
    readout(reading, 535, 190, faulty ? "#ff4d3a" : "#4be58a"),
    repeat(4, (index) => box(135 + index * 104, 338, 78, 38, "#4a4f54", 8)),
  ]
}

function tub(x: number, y: number, fill: string, labelled: boolean) {
  const writing = line(`M${x + 42} ${y + 76}h62m-62 16h40`, "#27408b", 4)
  const label = box(x + 30, y + 48, 90, 58, "#fff", 3) + box(x + 30, y + 48, 90, 13, "#2f9e57")
  const body = raised(cylinder(x, y, 150, 140, fill), box(x - 7, y - 14, 164, 22, "#2d6cb5", 6))
  return labelled ? body + label + writing : body
}

function carton(x: number, y: number) {
  const tape = box(x + 115, y, 40, 80, "#d9bd8c")
  return raised(box(x, y, 270, 190, "#b58a55", 4)) + tape + box(x + 22, y + 115, 86, 50, "#f3efe6")
}

const SAUCES = ["#f1ead6", "#d9bf8b", "#b9472e", "#7f9a4b"]

/** Each draws what an inspector would photograph, with the fault or without it. */
export const SCENES = {
  chiller: (faulty) => coldRoomDoor(faulty ? "9°C" : "3°C", faulty),
  freezer: (faulty) => coldRoomDoor(faulty ? "-11°C" : "-19°C", faulty),
  shelves: (faulty) => [
    backdrop("#aeb6b8"),
    ...SAUCES.map((fill, index) => tub(35 + index * 192, 110, fill, !faulty || index === 3)),
    ...SAUCES.map((fill, index) => tub(620 - index * 196, 370, fill, !faulty || index > 1)),
    repeat(2, (row) => raised(box(-50, 250 + row * 260, 900, 26, STEEL))),
  ],
  fryer: (faulty) => [
    backdrop(STEEL),
    box(110, 70, 580, 450, "#565b5f", 26),
    box(135, 105, 530, 395, faulty ? "#35190a" : "#dba62f", 18),
    faulty ? blot(300, 390, 110, 50, "#b8935acc") + blot(560, 190, 60, 40, "#b8935aaa") : "",
    line(
      repeat(13, (index) => `M${280 + index * 20} 150v240M280 ${150 + index * 20}h240`),
      "#c9cdd0",
      3,
    ),
    raised(line("M385 390v130M415 390v130", "#d5d8da", 7), cylinder(372, 500, 56, 130, "#1f2224")),
  ],
  basin: (faulty) => [
    WALL,
    raised(box(110, 110, 100, 170, "#f7f7f5", 18)),
    box(138, 150, 44, 90, faulty ? "#cfd3d2" : "#ef8fb0", 10),
    faulty ? "" : raised(box(565, 220, 130, 110, "#fffefa")),
    raised(box(530, 50, 200, 190, STEEL, 14)),
    raised(box(140, 390, 520, 230, STEEL, 30)),
    oval(400, 500, 205, 78, "#757d83") + oval(400, 520, 24, 11, "#26292b"),
    raised(line("M370 405v-110q0 -45 40 -45t40 55", "#b4babf", 20)),
  ],
  floor: (faulty) => [
    tiles(170, "#a5634a", "#5d4a40"),
    faulty ? blot(400, 320, 290, 180, "#3d4038b0") + blot(300, 240, 90, 22, "#ffffff45") : "",
    box(330, 250, 160, 160, faulty ? "#7b7c6e" : STEEL, 8),
    repeat(6, (index) => box(348 + index * 22, 270, 12, 120, "#1e2021", 6)),
  ],
  ceiling: (faulty) => [
    tiles(300, "#ecebe6", "#a9a9a4"),
    faulty ? blot(340, 370, 170, 125, "#a9803f70") + blot(360, 360, 90, 66, "#7a552680") : "",
    raised(box(540, 260, 280, 280, "#f7f7f4")),
    repeat(8, (index) => box(562, 284 + index * 30, 236, 13, "#55595c", 3)),
  ],
  extinguisher: (faulty) => [
    WALL,
    raised(cylinder(325, 170, 150, 380, "#c9201b", 58), box(382, 115, 36, 62, STEEL)),
    line("M390 118l90 -38M395 132h88M385 145q-105 5 -95 230", "#1c1d1e", 15),
    oval(400, 150, 17, 17, "#f4f4f0") + line("M400 150l5 -11", "#2f9e57", 4),
    box(350, 280, 100, 140, "#f4f2ea", 4),
    line(
      repeat(5, (index) => `M364 ${302 + index * 24}h72`),
      "#44484b",
      5,
    ),
    faulty ? carton(130, 450) + carton(410, 460) + carton(330, 268) : "",
  ],
} satisfies Record<string, (faulty: boolean) => string[]>

export type SceneName = keyof typeof SCENES
