import type { PickedFile } from '../../src/device/files';
import type { PermissionName, PermissionResult } from '../../src/device/permissions';

/** `fail` is one unrecognised fingerprint, after which the prompt stays open. */
export type BiometricResponse = 'approve' | 'passcode' | 'fail' | 'cancel';

export interface ExportedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** The system's dialogs, for a person to answer. A response queued by a test takes precedence. */
export interface SystemUi {
  showPermissionPrompt?: (name: PermissionName) => Promise<PermissionResult>;
  showBiometricPrompt?: (failureCount: number) => Promise<BiometricResponse>;
  showPurchasePrompt?: (price: string) => Promise<PurchaseResponse>;
  showFilePicker?: () => Promise<PickedFile | null>;
  exportFile?: (file: ExportedFile) => void;
}

export type PurchaseResponse = 'buy' | 'pending' | 'cancel';
