import { readCard } from '@/lib/scan/readCard';
import { typedPage } from '@/tests/support/workcards/typedPage';

/** The wrapper looks for its native module once, when it loads. */
function loadWith(nativeModule) {
  jest.resetModules();
  jest.requireActual('react-native').NativeModules.TextRecognition = nativeModule;
  return jest.requireActual('@/lib/device/textRecognition');
}

/** In the shape that the wrapper's Java and Objective-C build. */
const resultFor = (card) => ({
  text: card,
  blocks: typedPage(card, 6).map((line) => ({
    lines: [{ elements: line.map(({ text, ...frame }) => ({ text, frame })) }],
  })),
});

it('turns what ML Kit reports of each page into proposals', async () => {
  const recognize = jest
    .fn()
    .mockResolvedValueOnce(resultFor('AIC REG    ATA\nG-ABCD     29'))
    .mockResolvedValueOnce(resultFor('W/O 3825713'));
  const { recogniseText } = loadWith({ recognize });
  const onProgress = jest.fn();

  const pages = await recogniseText(['file:///1', 'file:///2'], {
    signal: new AbortController().signal,
    onProgress,
  });

  expect(recognize.mock.calls).toEqual([
    ['file:///1', 'Latin'],
    ['file:///2', 'Latin'],
  ]);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  expect(readCard(pages, { registrations: ['G-ABCD'], ataChapters: ['29'] }).proposals).toEqual({
    registration: { value: 'G-ABCD', inFleet: true },
    ataChapter: '29',
    workOrder: '3825713',
    dates: [],
  });
});

it('stops at once when cancelled, and reads no further page', async () => {
  const recognize = jest.fn(() => new Promise(() => {}));
  const cancel = new AbortController();
  const reading = loadWith({ recognize }).recogniseText(['file:///1', 'file:///2'], {
    signal: cancel.signal,
    onProgress() {},
  });
  cancel.abort();
  await expect(reading).rejects.toThrow('cancelled');
  expect(recognize).toHaveBeenCalledTimes(1);
});
