import { evaluateLayout } from './iosRuntime';

const FAMILIES = { small: 'systemSmall', medium: 'systemMedium' };

/** What the native module stores in the App Group's UserDefaults. */
const appGroup = { layoutSource: '', timeline: [] };

globalThis.expo.modules.ExpoWidgets = {
  Widget: class {
    constructor(_name, layoutSource) {
      appGroup.layoutSource = layoutSource;
    }

    updateTimeline(timeline) {
      appGroup.timeline = timeline;
    }
  },
};

// expo-widgets reads its native module on import, so the fake must exist first.
const service = jest.requireActual('src/services/native/widget');
service.registerWidget();

export const { nativeWidget } = service;

beforeEach(() => {
  appGroup.timeline = [];
});

export async function runSystemUpdate() {
  // WidgetKit runs none of the app's code: it displays the timeline entry for the current time.
}

function getCurrentProps() {
  return appGroup.timeline.findLast(entry => entry.timestamp <= Date.now()).props;
}

function flattenNodes(node) {
  const children = [node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(flattenNodes)];
}

/** The SwiftUI nodes in layout order, starting with the root. */
export function renderNodes(environment, props = getCurrentProps()) {
  const defaults = { colorScheme: 'light', widgetRenderingMode: 'fullColor' };
  return flattenNodes(
    evaluateLayout(appGroup.layoutSource, props, { ...defaults, ...environment }),
  );
}

export function findModifier(node, type) {
  return node.props.modifiers?.findLast(modifier => modifier.$type === type);
}

function getProgressPercent(nodes) {
  const bar = nodes.find(node => node.type === 'CapsuleView');
  if (bar) return Math.round(findModifier(bar, 'foregroundStyle').style.startPoint.x * 100);
  const ring = nodes.find(node => node.type === 'CircleView');
  if (!ring) return undefined;
  const [arcLength, circumference] = findModifier(ring, 'strokeBorder').style.dash;
  return Math.round((arcLength / circumference) * 100);
}

export function describeNodes(nodes) {
  const [root] = nodes;
  const textNodes = nodes.filter(node => node.type === 'TextView');
  return {
    texts: textNodes.map(node => node.props.text),
    textColors: textNodes.map(node => findModifier(node, 'foregroundStyle')?.style.color),
    backgroundColor: findModifier(root, 'containerBackground').style.color,
    progressPercent: getProgressPercent(nodes),
    spokenLabel: findModifier(root, 'accessibilityLabel')?.label,
    url: findModifier(root, 'widgetURL')?.url,
  };
}

export function readWidget(size, systemScheme = 'light') {
  return describeNodes(renderNodes({ widgetFamily: FAMILIES[size], colorScheme: systemScheme }));
}
