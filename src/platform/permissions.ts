/** `unavailable` means that the device lacks the hardware. */
export type PermissionStatus = 'granted' | 'denied' | 'unavailable';
