import type { PickedFile } from '../../src/device/files';
import type { PermissionName, PermissionResult } from '../../src/device/permissions';

/** `fail` is one unrecognised fingerprint, after which the prompt stays open. */
export type BiometricResponse = 'approve' | 'passcode' | 'fail' | 'cancel';
export type PurchaseResponse = 'buy' | 'pending' | 'cancel';

export interface ExportedFile {
  name: string;
  mimeType: string;
  text: string;
}

/**
 * The system's dialogs, for a person to answer. A response queued by a test takes precedence. With
 * no response from either, a prompt is accepted.
 */
export interface SystemUi {
  showPermissionPrompt?: (name: PermissionName) => Promise<PermissionResult | undefined>;
  showBiometricPrompt?: (failureCount: number) => Promise<BiometricResponse | undefined>;
  showPurchasePrompt?: (price: string) => Promise<PurchaseResponse | undefined>;
  showSystemSettings?: () => void;
  showFilePicker?: () => Promise<PickedFile | null>;
  exportFile?: (file: ExportedFile) => void;
}
