/**
 * `undetermined`: `requestPermission` may show the system prompt.
 * `denied`: the user refused; offer `links.openAppSettings`.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
