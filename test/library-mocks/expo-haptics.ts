export const ImpactFeedbackStyle = { Heavy: 'heavy' };
export const NotificationFeedbackType = { Warning: 'warning' };

export const impactAsync = jest.fn(async () => {});
export const notificationAsync = jest.fn(async () => {});
