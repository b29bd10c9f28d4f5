import { printDialog } from '@/test/services/doubles/phone';
import { FONT_CONTENT } from '@/test/services/doubles/print';
import { localizationModule } from '@/test/services/doubles/system';

const getLocales = jest.spyOn(localizationModule, 'getLocales');
const { printer } = jest.requireActual('@/services/printer');

test.each([
  ['US', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('in region %s the page is %d by %d points, with margins', async (regionCode, width, height) => {
  getLocales.mockReturnValue([{ regionCode }]);
  const printing = printer.print('<p>Ruby</p>');
  printDialog.close('printed');
  await printing;
  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  expect(printDialog.jobs).toEqual([
    { html: '<p>Ruby</p>', width, height, margins, textZoom: 100 },
  ]);
});

test('the bundled fonts are read for embedding', async () => {
  expect(await printer.fonts()).toEqual({
    regular: btoa(FONT_CONTENT),
    strong: btoa(FONT_CONTENT),
  });
});
