import type { CalendarDate } from '@lintel/domain';
import type { ComponentType } from 'react';

import type { StorageServices } from './storageServices';

export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface TimePickerProps {
  title: string;
  /** A wall-clock time as `HH:mm`. */
  value: string;
  onSelect: (time: string) => void;
  onDismiss: () => void;
}

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface JpegOptions {
  /** Applied before resizing. */
  crop?: { originX: number; originY: number; width: number; height: number };
  width: number;
  /** From 0 to 1. */
  quality: number;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Everything that the app takes from its platform. An entry point or a test passes it in. */
export interface DeviceServices extends StorageServices {
  apiBaseUrl: string;
  /** Opens when it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Opens when it is mounted. */
  TimePicker: ComponentType<TimePickerProps>;
  /** Returns the function that unsubscribes. */
  subscribeToReconnect: (listener: () => void) => () => void;
  copyText: (text: string) => Promise<void>;
  shareText: (message: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Encodes the image again, upright and without its metadata. */
  encodeJpeg: (uri: string, options: JpegOptions) => Promise<Uint8Array>;
  /** Deletes a file that the camera or a picker left in the cache directory. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Deletes every photo and workbook that is still in the cache directory. */
  clearTemporaryFiles: () => void;
  /** Sets the appearance of system dialogs and the keyboard. `unspecified` follows the phone's setting. */
  setColorScheme: (colorScheme: 'light' | 'dark' | 'unspecified') => void;
  callPhone: (phone: string) => Promise<void>;
  openSettings: () => Promise<void>;
}
