/** Window sizes in points, each with the safe-area insets of such a device. */
export const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 24 } },
  smallWithButtonBar: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 48 } },
  narrow: { viewport: { width: 360, height: 780 }, insets: { top: 32, bottom: 48 } },
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};
