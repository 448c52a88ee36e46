const { StyleSheet } = require('react-native');

const hostsIn = ({ children }) =>
  children.flatMap((child) => {
    if (typeof child === 'string') return [];
    return typeof child.type === 'string' ? [child] : hostsIn(child);
  });

/** The boxes of a view's descendants. A child is centred in its parent unless it has a position. */
const boxesIn = (view, parent) =>
  hostsIn(view).flatMap((child) => {
    const style = StyleSheet.flatten(child.props.style) ?? {};
    const [width, height] = ['width', 'height'].map((side) =>
      typeof style[side] === 'number' ? style[side] : parent[side],
    );
    const left = parent.left + (style.left ?? (parent.width - width) / 2);
    const top = parent.top + (style.top ?? (parent.height - height) / 2);
    const box = { left, top, width, height };
    return [box, ...boxesIn(child, box)];
  });

/**
 * How Android places a marker. MapMarker.java grows the bitmap to the right and down until it holds
 * every descendant, cuts off what lies to the left or above, and then applies the anchor.
 */
const placeBitmap = (marker) => {
  const [room] = hostsIn(marker);
  const { width, height } = StyleSheet.flatten(room.props.style);
  const own = { left: 0, top: 0, width, height };
  const boxes = [own, ...boxesIn(room, own)];
  const { x, y } = marker.props.anchor;
  return {
    eastPt: Math.round(width / 2 - x * Math.max(...boxes.map((box) => box.left + box.width))) || 0,
    southPt:
      Math.round(height / 2 - y * Math.max(...boxes.map((box) => box.top + box.height))) || 0,
    cut: boxes.some(({ left, top }) => Math.min(left, top) < -0.5),
  };
};

module.exports = { placeBitmap };
