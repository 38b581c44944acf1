import { expect, test } from './support';
import { emulateSmallPhone } from './support/smallPhone';
import { textFaults } from './support/textFaults';
import { TOURS } from './support/tours';

test.beforeEach(({ page }) => emulateSmallPhone(page));

for (const [title, tour] of Object.entries(TOURS)) {
  test(`large text fits a small phone: ${title}`, async ({ page, openAthlete }) => {
    const look = (name: string) =>
      expect
        .configure({ soft: true })
        .poll(() => textFaults(page), { message: name, timeout: 2000 })
        .toEqual([]);
    await tour({ page, openAthlete, look });
  });
}

test('each kind of fault is found', async ({ page }) => {
  await page.setContent(`<body style="margin: 0; font: 20px monospace">
    <div dir="auto" style="height: 60px">High</div>
    <div dir="auto">Sound</div>
    <div dir="auto" style="width: 40px; overflow: hidden">Clipped</div>
    <div dir="auto" style="width: 40px; overflow-wrap: anywhere">Split</div>
    <div style="display: flex"><div dir="auto">Left</div><div dir="auto">Right</div></div>
    <div dir="auto" role="cell" style="width: 40px">62 ms</div>
    <div dir="auto" style="width: 99px; height: 99px; border: solid; border-radius: 50%">Rim</div>
    <input style="width: 10px" value="182.5">
    <div dir="auto" style="position: fixed; bottom: 0">Low</div>`);
  expect(await textFaults(page)).toEqual([
    '“High” is under the status bar',
    '“Clipped” does not fit its box',
    '“Split” breaks inside “Split”',
    '“62 ms” wraps in its cell',
    '“Rim” is cut by the round edge',
    '“Low” is under the home bar',
    '“Left” runs into “Right”',
    '“182.5” does not fit its field',
  ]);
});
