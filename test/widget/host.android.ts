import { AppRegistry, NativeModules } from 'react-native';

import { ANDROID_WIDGET_NAMES } from 'src/widget/identifiers';

const PLACED_WIDGETS = {
  small: { widgetName: ANDROID_WIDGET_NAMES.small, widgetId: 1, width: 160, height: 180 },
  medium: { widgetName: ANDROID_WIDGET_NAMES.medium, widgetId: 2, width: 340, height: 180 },
};

/** The light and dark view trees that were last drawn for each widgetId. */
const drawnTrees = new Map();

NativeModules.AndroidWidget = {
  getWidgetInfo: async widgetName =>
    Object.values(PLACED_WIDGETS).filter(widget => widget.widgetName === widgetName),
  drawWidgetById: (trees, _widgetName, widgetId) => drawnTrees.set(widgetId, trees),
};

// The library reads its native module on import, so the fake must exist first.
const service = jest.requireActual('src/services/native/widget');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
service.registerWidget();
const [, getHeadlessTask] = registerHeadlessTask.mock.lastCall;

export const { nativeWidget } = service;

beforeEach(() => drawnTrees.clear());

export function runHeadlessTask(size, taskData) {
  return getHeadlessTask()({ ...PLACED_WIDGETS[size], ...taskData });
}

export async function runSystemUpdate() {
  for (const size of Object.keys(PLACED_WIDGETS)) {
    await runHeadlessTask(size, { widgetAction: 'WIDGET_UPDATE' });
  }
}

function flattenNodes(node) {
  return [node, ...node.children.flatMap(flattenNodes)];
}

function getProgressPercent(nodes) {
  const bar = nodes.find(({ props }) => props.width === 0 && props.backgroundColor);
  if (bar) return bar.props.weight ?? 0;
  const svgText = nodes.map(node => node.props.svgString).join('');
  const dashMatch = /stroke-dasharray="(\S+) (\S+)"/.exec(svgText);
  if (!dashMatch) return undefined;
  const [, arcLength, circumference] = dashMatch.map(Number);
  return Math.round((arcLength / circumference) * 100);
}

export function readWidget(size, systemScheme = 'light') {
  const root = drawnTrees.get(PLACED_WIDGETS[size].widgetId)[systemScheme];
  const nodes = flattenNodes(root);
  const textNodes = nodes.filter(node => node.type === 'TextWidget');
  return {
    texts: textNodes.map(node => node.props.text),
    textColors: textNodes.map(node => node.props.color),
    backgroundColor: root.props.backgroundColor,
    progressPercent: getProgressPercent(nodes),
    spokenLabel: root.props.accessibilityLabel,
    url: root.props.clickAction === 'OPEN_URI' ? root.props.clickActionData.uri : undefined,
  };
}
