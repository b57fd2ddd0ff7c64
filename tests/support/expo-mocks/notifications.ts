import { Platform } from 'react-native';

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };

function createInitialState() {
  return {
    channelIds: new Set(),
    scheduledRequests: new Map(),
    responseListeners: new Set(),
    lastResponse: null,
    isGranted: false,
    isPromptAccepted: true,
  };
}

export const notificationState = createInitialState();

export function resetNotifications() {
  Object.assign(notificationState, createInitialState());
}

export function tapNotification() {
  notificationState.lastResponse = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  };
  notificationState.responseListeners.forEach((listener) =>
    listener(notificationState.lastResponse),
  );
}

export async function setNotificationChannelAsync(channelId) {
  notificationState.channelIds.add(channelId);
}

export async function getPermissionsAsync() {
  return { granted: notificationState.isGranted };
}

/** Android shows no prompt until a channel exists. */
export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || notificationState.channelIds.size > 0;
  notificationState.isGranted = canPrompt && notificationState.isPromptAccepted;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const { scheduledRequests } = notificationState;
  scheduledRequests.set(request.identifier ?? `generated-${scheduledRequests.size}`, request);
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationState.scheduledRequests.delete(identifier);
}

export async function dismissAllNotificationsAsync() {}

export function getLastNotificationResponse() {
  return notificationState.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationState.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationState.responseListeners.add(listener);
  return { remove: () => notificationState.responseListeners.delete(listener) };
}
