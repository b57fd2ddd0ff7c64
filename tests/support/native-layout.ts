import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const ROW_HEIGHT = 60;
const SCROLL_CONTENT_PAGE_COUNT = 3;

/** A view has its style's size; otherwise it fills the window or is one row high. */
function estimateLayout(view) {
  const style = StyleSheet.flatten(view.props.style) ?? {};
  const fillsWindow =
    (view instanceof ScrollView && !view.props.horizontal) ||
    style.flex > 0 ||
    (style.top !== undefined && style.bottom !== undefined);
  const defaultHeight = fillsWindow ? WINDOW.height : ROW_HEIGHT;
  return {
    x: 0,
    y: 0,
    width: typeof style.width === 'number' ? style.width : WINDOW.width,
    height: typeof style.height === 'number' ? style.height : defaultHeight,
  };
}

const layoutMethods = {
  componentDidMount() {
    if (!this.props.onLayout && !this.props.onContentSizeChange) return;
    // As on a phone, the event arrives after the layout effects of the commit.
    Promise.resolve().then(() => {
      if (this.isUnmounted) return;
      const layout = estimateLayout(this);
      this.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
      this.props.onContentSizeChange?.(layout.width, layout.height * SCROLL_CONTENT_PAGE_COUNT);
    });
  },
  componentWillUnmount() {
    this.isUnmounted = true;
  },
  measure(callback) {
    const { x, y, width, height } = estimateLayout(this);
    callback(x, y, width, height, x, y);
  },
};

/**
 * Jest has no layout engine, and lists and charts render nothing until they are measured.
 * This gives the preset's View and ScrollView mocks a `measure` result and one `onLayout` event.
 */
export function installNativeLayout() {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  Object.assign(View.prototype, layoutMethods);
  Object.assign(ScrollView.prototype, layoutMethods);
}
