/**
 * The route that a notification opens: `navigationRef.navigate(screen, params)`.
 *
 * @typedef {object} PushTarget
 * @property {string} notificationId
 * @property {string} screen
 * @property {object} [params] Must be JSON-serializable.
 */

/**
 * Shows system notifications. An entry point may pass one as `services.push`.
 * Without it, the app shows its own toast.
 *
 * @typedef {object} PushService
 * @property {() => Promise<boolean>} register
 *   Requests the notification permission and resolves to whether it is granted.
 *   Call it after sign-in and before `showLocal`.
 * @property {(callback: (target: PushTarget) => void) => () => void} onMessage
 *   Calls `callback` with the target of each notification that the member taps.
 *   Returns a function that unsubscribes it.
 * @property {(title: string, body: string, target: PushTarget) => Promise<void>} showLocal
 *   Shows a notification. `title` and `body` are translated plain text.
 */
