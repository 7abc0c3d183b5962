import { jest } from '@jest/globals';
import { Dimensions, ScrollView, View } from 'react-native';

const VIEW_LAYOUT = { x: 0, y: 0, width: 320, height: 540 };
const LIST_ROW_LAYOUT = { ...VIEW_LAYOUT, height: 100 };
const FLASH_LIST_MEASUREMENTS = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';

function reportLayout() {
  setImmediate(() => {
    this.props.onLayout?.({ nativeEvent: { layout: VIEW_LAYOUT }, persist() {} });
    this.props.onContentSizeChange?.(VIEW_LAYOUT.width, VIEW_LAYOUT.height);
  });
}

/** The presets have no layout engine. This makes every view report one fixed size after it mounts. */
export function installFixedLayout() {
  Dimensions.set({ window: { ...VIEW_LAYOUT, scale: 2, fontScale: 1 } });
  View.prototype.componentDidMount = reportLayout;
  ScrollView.prototype.componentDidMount = reportLayout;

  jest.doMock(FLASH_LIST_MEASUREMENTS, () => ({
    ...jest.requireActual(FLASH_LIST_MEASUREMENTS),
    measureParentSize: () => VIEW_LAYOUT,
    measureFirstChildLayout: () => VIEW_LAYOUT,
    measureItemLayout: () => LIST_ROW_LAYOUT,
  }));
}
