import { expect, test } from "@playwright/test"
import { findAccessFaults } from "./access-faults"
import { findLayoutFaults } from "./layout-faults"
import { watchWording } from "./wording-faults"

const FAULTY_PAGE = `<html lang="ar" dir="rtl"><title>جولة</title>
  <div style="overflow: hidden"><p style="width: 200vw">سطر عريض</p></div>
  <button style="width: 48px; height: 40px">حفظ</button>
  <button style="width: 48px; height: 48px" aria-label="Close">×</button>
  <p style="color: #ccc">visits.unwritten</p>`

test("the tour's checks find the faults planted in a page, and no others", async ({ page }) => {
  const findWordingFaults = watchWording(page)
  await page.setContent(FAULTY_PAGE)

  expect(await page.evaluate(findLayoutFaults)).toEqual([
    '"سطر عريض" overflows sideways',
    '"حفظ" is a target of 48×40',
  ])
  expect(await findAccessFaults(page)).toEqual([expect.stringContaining("color-contrast")])
  expect(await findWordingFaults()).toEqual([
    'English on an Arabic screen: "Close"',
    'a missing key or value: "visits.unwritten"',
  ])
})
