import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MenuAction {
  title: string;
  onSelect(): void;
  isDestructive?: boolean;
  isChecked?: boolean;
}

export interface MenuProps {
  actions: MenuAction[];
  trigger: 'press' | 'longPress';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export interface DatePickerProps {
  value: Date;
  onSelect(date: Date): void;
  onClose(): void;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary photo. */
  takePhoto(): Promise<string>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

/** The native views that an entry point supplies. */
export interface NativeViews {
  Menu: ComponentType<MenuProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Camera: ComponentType<CameraProps>;
}
