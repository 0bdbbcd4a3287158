import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionService } from './common-types';

/** A photo as the camera or the library returns it: any format and size, with its metadata. */
export type SourcePhoto = { uri: string };

/** An upright JPEG without metadata, within the upload limits, in temporary storage. */
export type ConvertedPhoto = { uri: string; width: number; height: number };

export type CameraFacing = 'back' | 'front';
export type CameraFlash = 'off' | 'on' | 'auto';

export type ViewfinderHandle = {
  /** Call only after `onReady`. */
  takePhoto: () => Promise<SourcePhoto>;
};

export type ViewfinderProps = {
  ref?: Ref<ViewfinderHandle>;
  facing: CameraFacing;
  flash: CameraFlash;
  style?: StyleProp<ViewStyle>;
  onReady?: () => void;
  /** The camera could not start. */
  onError?: (error: Error) => void;
};

export type Camera = PermissionService & {
  /** Takes no children: draw the controls as siblings. Mount it only with permission granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
};

/** A cancelled picker is `picked` with no photos. */
export type PickResult = { status: 'picked'; photos: SourcePhoto[] } | { status: 'denied' };

export type PhotoLibrary = {
  /** Reads the permission without opening the picker, to clear a denied state. */
  getPermission: PermissionService['getPermission'];
  pickPhotos: (maxCount: number) => Promise<PickResult>;
};

export type PhotoConverter = {
  /** Rejects when the photo cannot be decoded. */
  convertPhoto: (photo: SourcePhoto) => Promise<ConvertedPhoto>;
};

/** Draft photos. Persist only relative paths: iOS moves the documents directory on update. */
export type PhotoFiles = {
  /** Copies the file at `uri` into the user's directory and returns its relative path. */
  savePhoto: (userId: string, uri: string) => Promise<string>;
  /** Returns a URI for display and upload. */
  resolveUri: (relativePath: string) => string;
  hasPhoto: (relativePath: string) => Promise<boolean>;
  /** Succeeds when the file is already gone. */
  deletePhoto: (relativePath: string) => Promise<void>;
  deleteUserPhotos: (userId: string) => Promise<void>;
  /** Builds the multipart body of `POST /media` from a converted or resolved `uri`. */
  createUploadBody: (uri: string) => Promise<FormData>;
};
