import {
  describeNodes,
  findModifier,
  nativeWidget,
  readWidget,
  renderNodes,
} from 'test/widget/host.ios';
import { readPackageFile } from 'test/widget/iosRuntime';
import {
  BORN_PREGNANCY,
  createSource,
  STOPPED_PREGNANCY,
  TRACKED_PREGNANCY,
} from 'test/widget/sources';

const LOCK_SCREEN = { widgetFamily: 'accessoryRectangular', widgetRenderingMode: 'vibrant' };

function findSwiftNames(filePath, pattern) {
  return [...readPackageFile(filePath).matchAll(pattern)].map(([, name]) => name);
}

// The extension silently drops a view or a modifier that its Swift source does not list.
const SUPPORTED_VIEWS = findSwiftNames(
  'expo-widgets/ios/Widgets/DynamicView.swift',
  /case "(\w+)"/g,
);
const SUPPORTED_MODIFIERS = [
  '@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
  'expo-widgets/ios/Widgets/WidgetModifiers.swift',
].flatMap(filePath => findSwiftNames(filePath, /register\("(\w+)"/g));

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-05-01T12:00Z') }));
afterEach(() => jest.useRealTimers());

describe.each(['systemSmall', 'systemMedium', 'accessoryRectangular'])('%s', widgetFamily => {
  describe.each([
    ['progress', TRACKED_PREGNANCY],
    ['message', BORN_PREGNANCY],
  ])('the %s layout', (_, pregnancy) => {
    beforeEach(() => nativeWidget.update(createSource({ pregnancy })));

    test('uses only views that the extension supports', () => {
      const viewTypes = renderNodes({ widgetFamily }).map(node => node.type);

      expect(SUPPORTED_VIEWS).toEqual(expect.arrayContaining(viewTypes));
    });

    test('uses only modifiers that the extension supports', () => {
      const modifiers = renderNodes({ widgetFamily }).flatMap(node => node.props.modifiers ?? []);

      expect(SUPPORTED_MODIFIERS).toEqual(
        expect.arrayContaining(modifiers.map(({ $type }) => $type)),
      );
    });
  });

  test('shows "Set your dates" for empty props', () => {
    expect(describeNodes(renderNodes({ widgetFamily }, {})).texts).toEqual(['Set your dates']);
  });
});

test('the lock screen shows the age, the countdown and the progress', async () => {
  await nativeWidget.update(createSource());

  expect(describeNodes(renderNodes(LOCK_SCREEN))).toMatchObject({
    texts: ['17w 1d', '160 days to go'],
    progressPercent: 43,
    spokenLabel: '17 weeks, 1 day. 160 days to go.',
    url: 'tenmoon://home',
  });
});

test('the lock screen shows only the name after tracking stops', async () => {
  await nativeWidget.update(createSource({ pregnancy: STOPPED_PREGNANCY }));

  expect(describeNodes(renderNodes(LOCK_SCREEN)).texts).toEqual(['Tenmoon']);
});

test.each([
  ['the lock screen', LOCK_SCREEN],
  ['a tinted home screen', { widgetFamily: 'systemSmall', widgetRenderingMode: 'accented' }],
])(
  'the background is transparent on %s, where it would take the color of the text',
  async (_, environment) => {
    await nativeWidget.update(createSource({ theme: 'light' }));

    const [root] = renderNodes(environment);

    expect(findModifier(root, 'background').style.color).toMatch(/^#\w{6}00$/);
  },
);

test('shows the age on the 60th day of the timeline', async () => {
  await nativeWidget.update(createSource());
  jest.setSystemTime(new Date('2026-06-29T23:59Z'));

  expect(readWidget('small').texts).toContain('25w 4d');
});

test('shows only the due date after the timeline ends', async () => {
  await nativeWidget.update(createSource());
  jest.setSystemTime(new Date('2026-06-30T00:00Z'));

  expect(readWidget('small').texts).toEqual(['Due date', 'Oct 8, 2026']);
});
